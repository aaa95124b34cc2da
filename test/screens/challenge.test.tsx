import { screen } from "@testing-library/react-native";
import { createFakeServices } from "@test/fakes/services";
import { advanceTime, renderApp } from "@test/render-app";
import { createErrorScript, createPrintStep, DONE } from "@test/run-scripts";
import { setKeyboardHeight } from "@test/set-keyboard-height";
import { pressButton } from "@test/press-button";
import { findCourseItem, getCategoryItems } from "@/learn/bundled-course";
import { TEST_TIMEOUT_MS } from "@/learn/challenge/check-challenge";

const challenge = findCourseItem("count-the-vowels");
const challengeUrl = `/challenge/${challenge.id}`;
const testCount = challenge.tests.length;

function createPrintScript(text) {
  return [createPrintStep(text), DONE];
}

/** Only the solution prints the expected output; any other code prints 0. */
function createChallengeServices() {
  const services = createFakeServices();
  services.runner.setScript(({ files, options }) => {
    const stdin = `${options.stdinLines?.join("\n")}\n`;
    const expectedStdout = challenge.tests.find((test) => test.stdin === stdin)?.expectedStdout;
    return createPrintScript(files[0].content === challenge.solutionCode ? expectedStdout : "0\n");
  });
  return services;
}

async function openChallenge() {
  const services = createChallengeServices();
  const app = await renderApp(services, challengeUrl);
  return { ...services, app };
}

async function checkCode(editorPage, code) {
  editorPage.setCode(code);
  await pressButton("Check");
}

test("acceptance check 9: a correct solution passes and category progress increases", async () => {
  const services = createChallengeServices();
  const itemCount = getCategoryItems("loops").length;
  await renderApp(services, "/category/loops");
  expect(screen.getByText(`0 of ${itemCount}`)).toBeOnTheScreen();
  await pressButton(/^Count the vowels, /);

  await checkCode(services.editorPage, challenge.solutionCode);

  expect(screen.getByText(`All ${testCount} tests passed`)).toBeOnTheScreen();
  await pressButton("Close");
  await pressButton("Go back");
  expect(screen.getByText(`1 of ${itemCount}`)).toBeOnTheScreen();
});

test("only the first failing test shows its input", async () => {
  const { editorPage } = await openChallenge();
  const [, passingTest, , laterFailingTest] = challenge.tests;

  await checkCode(editorPage, "print(0)");

  expect(screen.getByText(`2 of ${testCount} tests passed`)).toBeOnTheScreen();
  expect(screen.getByLabelText("Test 2, Passed")).toBeOnTheScreen();
  expect(screen.getByLabelText("Test 4, Failed")).toBeOnTheScreen();
  expect(screen.getByText("banana")).toBeOnTheScreen();
  expect(screen.queryByText(passingTest.stdin.trim())).toBeNull();
  expect(screen.queryByText(laterFailingTest.stdin.trim())).toBeNull();
});

test("an error shows its traceback and leads to its line", async () => {
  const { editorPage, runner } = await openChallenge();
  runner.setScript(
    createErrorScript("ZeroDivisionError: division by zero\n", {
      errorType: "ZeroDivisionError",
      errorFile: "main.py",
      errorLine: 2,
    }),
  );

  await checkCode(editorPage, "x = 0\n1 / x");
  expect(screen.getByText("ZeroDivisionError: division by zero")).toBeOnTheScreen();
  await pressButton("Go to line 2");

  expect(editorPage.getCursorLine()).toBe(2);
});

test("an endless loop fails its test after the timeout", async () => {
  const { editorPage, runner } = await openChallenge();
  runner.enqueueScript([]);

  await checkCode(editorPage, "while True: pass");
  await advanceTime(TEST_TIMEOUT_MS);

  expect(screen.getByText(/still running after 3 seconds/)).toBeOnTheScreen();
});

test("stopping a check skips the remaining tests", async () => {
  const { editorPage, runner } = await openChallenge();
  runner.setScript([]);
  await checkCode(editorPage, "while True: pass");

  await pressButton("Stop");
  await advanceTime(TEST_TIMEOUT_MS);

  expect(runner.runs).toHaveLength(1);
});

test("a solved challenge stays solved after a failed check", async () => {
  const { editorPage } = await openChallenge();
  await checkCode(editorPage, challenge.solutionCode);
  await pressButton("Close");

  await checkCode(editorPage, "print(0)");
  await pressButton("Keep trying");

  expect(screen.getByText("Solved")).toBeOnTheScreen();
});

test("the next challenge is one tap away after solving", async () => {
  const { editorPage } = await openChallenge();
  const nextChallenge = findCourseItem("sponsored-walk");
  await checkCode(editorPage, challenge.solutionCode);

  await pressButton(`Next: ${nextChallenge.title}`);

  expect(editorPage.getContent()).toBe(nextChallenge.starterCode);
});

async function restartWithDraft() {
  const { app, editorPage, keyValueStore } = await openChallenge();
  editorPage.setCode("draft = 1");
  await advanceTime(1000);
  app.unmount();
  const services = createFakeServices({ keyValueStore });
  await renderApp(services, challengeUrl);
  return services;
}

test("code is kept after a restart", async () => {
  const { editorPage } = await restartWithDraft();

  expect(editorPage.getContent()).toBe("draft = 1");
});

test("Reset code replaces saved code with the starter code", async () => {
  const { editorPage } = await restartWithDraft();

  await pressButton("More options");
  await pressButton("Reset code");
  await pressButton("Reset");

  expect(editorPage.getContent()).toBe(challenge.starterCode);
});

test("the keyboard collapses the task, and one tap shows it again", async () => {
  setKeyboardHeight(300);
  await openChallenge();
  expect(screen.queryByText("Example input")).toBeNull();

  await pressButton("Task");

  expect(screen.getByText("Example input")).toBeOnTheScreen();
});

test("hints come one at a time, and then the solution", async () => {
  await openChallenge();

  await pressButton("Hint");
  expect(screen.getAllByText(/^Hint \d of 3$/)).toHaveLength(1);
  expect(screen.queryByText("Show solution")).toBeNull();
  await pressButton("Next hint");
  await pressButton("Next hint");
  await pressButton("Show solution");

  expect(screen.getByText("for letter in text.lower():")).toBeOnTheScreen();
});

test("Run shows the output until the learner returns to the code", async () => {
  const { runner } = await openChallenge();
  runner.setScript(createPrintScript("trial output\n"));

  await pressButton("Run");
  expect(screen.getByText("trial output")).toBeOnTheScreen();
  await pressButton("Edit code");

  expect(screen.queryByText("trial output")).toBeNull();
});
