import { expect, test } from "@playwright/test";
import { appendDrawingCommands, MAX_COMMAND_COUNT } from "@/drawing/drawing";
import { Player } from "@/drawing/player";
import type { PythonRunner } from "@/runner/python-runner";
import { type CompletionOptions, runToCompletion } from "@/runner/run-to-completion";
import { type BrowserRunner, launchBrowserRunner } from "../../scripts/browser-runner";
// The output of the same programs under desktop CPython 3.14 with Tk 8.6.
import desktopResults from "./desktop-results.json";

let browserRunner: BrowserRunner;

test.beforeAll(async () => {
  browserRunner = await launchBrowserRunner();
});

test.afterAll(() => browserRunner.close());

async function draw(code: string, options?: CompletionOptions, runner?: PythonRunner) {
  const files = [{ fileName: "main.py", content: `import turtle\n${code}` }];
  const run = await runToCompletion(runner ?? browserRunner.runner, files, "main.py", options);
  const drawing = appendDrawingCommands(null, run.drawing);
  // The app's schema must accept every command that the package writes.
  expect(drawing.commands.length).toBe(run.drawing.split("\n").length - 1);
  const picture = new Player().seek(drawing, Infinity);
  const figures = picture.layers.flat().filter((figure) => figure !== null);
  return { run, drawing, picture, figures };
}

for (const { name, code, expectedStdout } of desktopResults) {
  test(`reports the same as a desktop after ${name}`, async () => {
    const report = "print(round(t.xcor(), 9), round(t.ycor(), 9), round(t.heading(), 9))";
    const { run } = await draw(`turtle.tracer(0)\nt = turtle.Turtle()\n${code}\n${report}`);
    expect(run.stderr).toBe("");
    expect(run.stdout).toBe(expectedStdout);
  });
}

test("puts a fill beneath its outline, in Tk's colours", async () => {
  const { figures, picture } = await draw(`from turtle import *
bgcolor("LightGoldenrod3")
color("green", "#f80")
with fill():
    goto(10, 0)
    goto(10, 20)
done()`);
  expect(picture.background).toBe("#cdbe70");
  expect(figures).toMatchObject([
    { kind: "fill", color: "#ff8800", points: [0, 0, 10, 0, 10, -20] },
    { kind: "lines", color: "#008000", points: [0, 0, 10, 0, 10, 0, 10, -20] },
  ]);
});

test("draws dots, text and stamps, and clears chosen stamps", async () => {
  const { figures } = await draw(`turtle.penup()
turtle.dot(12, "blue")
turtle.write("Hi", align="center", font=("Courier", 12, "bold"))
for x in (10, 20, 30):
    turtle.setx(x)
    last_stamp = turtle.stamp()
turtle.clearstamps(1)
turtle.clearstamp(last_stamp)`);
  expect(figures).toMatchObject([
    { kind: "dot", size: 12, color: "#0000ff" },
    { kind: "text", command: { text: "Hi", anchor: "middle", face: "code", size: 16 } },
    { kind: "stamp", points: [20, 0] },
  ]);
});

test("clear and undo affect only their own turtle", async () => {
  const { figures } = await draw(`first, second = turtle.Turtle(), turtle.Turtle()
first.forward(10)
second.goto(0, 5)
second.goto(5, 5)
second.undo()
first.clear()`);
  expect(figures).toMatchObject([{ kind: "lines", points: [0, 0, 0, -5] }]);
});

test("takes its durations from speed and tracer, without sleeping", async () => {
  const slow = await draw("turtle.speed(1)\nturtle.forward(100_000)");
  const fast = await draw("turtle.speed(0)\nturtle.forward(100_000)");
  const instant = await draw("turtle.tracer(0)\nturtle.forward(100_000)");
  expect(slow.drawing.durationMs).toBeGreaterThan(300_000);
  expect([fast.drawing.durationMs, instant.drawing.durationMs]).toEqual([10, 0]);
});

for (const [code, expectedMessage] of [
  ["turtle.onkey(print, 'Up')", "key, mouse and timer events are unavailable"],
  ["turtle.Screen().ontimer(print, 10)", "key, mouse and timer events are unavailable"],
  ["turtle.bgpic('sky.gif')", "pictures from files are unavailable"],
  ["turtle.color('blurple')", "bad color string: blurple"],
  ["turtle.color(255, 0, 0)", "bad color sequence: (255, 0, 0)"],
  ["turtle.forward('10')", "distance must be a number, not str"],
] as const) {
  test(`${code} fails on the program's own line`, async () => {
    const { run } = await draw(code);
    expect(run).toMatchObject({ status: "error", errorFile: "main.py", errorLine: 2 });
    expect(run.errorMessage).toContain(expectedMessage);
  });
}

test("stops sending commands at the limit while positions stay right", async () => {
  const code = "for _ in range(120_000):\n    turtle.forward(1)\nprint(turtle.xcor())";
  const { run, drawing } = await draw(code);
  expect(run.stdout).toBe("120000.0\n");
  expect(drawing.isLimitReached).toBe(true);
  expect(drawing.commands).toHaveLength(MAX_COMMAND_COUNT);
});

for (const channel of ["shared-buffer", "jspi", "replay"] as const) {
  test(`draws each line once between questions on the ${channel} channel`, async () => {
    const answers = ["ten", "500", "30", "red", "5"];
    const { runner, close } = await launchBrowserRunner({ channel });
    const code = `turtle.forward(10)
turtle.forward(turtle.numinput("Size", "How far?", minval=1, maxval=100))
turtle.color(turtle.textinput("Colour", "Which colour?"))
turtle.forward(int(input()))`;
    const options = { stdinProvider: async () => answers.shift() ?? null };
    const { run, figures } = await draw(code, options, runner).finally(close);
    expect(run.stdout).toBe("Please enter a number.\nPlease enter 100 or less.\n");
    expect(figures).toMatchObject([
      { color: "#000000", points: [0, 0, 10, 0, 10, 0, 40, 0] },
      { color: "#ff0000", points: [40, 0, 45, 0] },
    ]);
  });
}
