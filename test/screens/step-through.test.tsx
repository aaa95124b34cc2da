import { act, fireEvent, screen } from "@testing-library/react-native";
import { openStepThrough } from "@/stepper/open-step-through";
import type { ScriptStep } from "@test/fakes/runner";
import { createFakeServices } from "@test/fakes/services";
import { pressControl, pressButton } from "@test/press-button";
import { advanceTime, renderApp } from "@test/render-app";
import { createPrintStep, DONE } from "@test/run-scripts";
import { formatTraceLine, MAIN_FRAME } from "@test/trace-fixtures";

const FILES = [
  { fileName: "main.py", content: "import maths\nprices = [4]\nmaths.double(4)" },
  { fileName: "maths.py", content: "def double(n):\n    return n * 2" },
];

function createStep(fields: Parameters<typeof formatTraceLine>[0]): ScriptStep {
  return { event: "trace", payload: formatTraceLine(fields) };
}

const FIRST_STEP = createStep({ stack: [[0, 2]], frames: [MAIN_FRAME] });
const CALL_STEPS: ScriptStep[] = [
  FIRST_STEP,
  createPrintStep("Ready\n"),
  createStep({
    stack: [[0, 3]],
    changes: [[0, "prices", 1]],
    values: [
      ["int", "4"],
      ["list", "list", 1, [0]],
    ],
  }),
  createStep({
    kind: "return",
    stack: [
      [1, 2],
      [0, 3],
    ],
    changes: [[1, "n", 0]],
    values: [["int", "8"]],
    frames: [["function", "double", "maths.py"]],
    detail: 2,
  }),
  createStep({ kind: "end", stack: [[0, 0]] }),
  DONE,
];

async function recordProgram(script: ScriptStep[]) {
  const services = createFakeServices();
  services.runner.setScript(script);
  await renderApp(services);
  await act(() => openStepThrough(services, { title: "Prices", files: FILES, entry: "main.py" }));
  await advanceTime();
  return services;
}

function slideTo(stepIndex: number) {
  fireEvent(screen.getByLabelText("Step"), "valueChange", stepIndex);
}

test("starts at the first step", async () => {
  await recordProgram(CALL_STEPS);

  expect(screen.getByText("Step 1 of 4")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Back" })).toBeDisabled();
});

test("Next step shows the next line and the output so far", async () => {
  await recordProgram(CALL_STEPS);

  await pressButton("Next step");

  expect(screen.getByTestId("current-line")).toHaveTextContent("3maths.double(4)");
  expect(screen.getByTestId("step-output")).toHaveTextContent("Ready");
});

test("Back removes the output of the later step", async () => {
  await recordProgram(CALL_STEPS);
  await pressButton("Next step");

  await pressButton("Back");

  expect(screen.getByText("Nothing printed yet")).toBeOnTheScreen();
});

test("a list expands to its items", async () => {
  await recordProgram(CALL_STEPS);
  await pressButton("Next step");

  await pressButton("prices is [4], list, new");

  expect(screen.getByLabelText("[0] is 4, int")).toBeOnTheScreen();
});

test("shows a return value at the line that returns it", async () => {
  await recordProgram(CALL_STEPS);

  slideTo(2);

  expect(screen.getByText("double() returns 8")).toBeOnTheScreen();
  expect(screen.getByTestId("current-line")).toHaveTextContent(/return n \* 2/);
});

test("selecting a caller shows its line", async () => {
  await recordProgram(CALL_STEPS);
  slideTo(2);

  await pressControl("radio", "main.py, line 3");

  expect(screen.getByTestId("current-line")).toHaveTextContent(/maths.double/);
  expect(screen.getByText("Line 3 made a call that has not returned")).toBeOnTheScreen();
});

test("asks for input while recording", async () => {
  await recordProgram([FIRST_STEP, { event: "inputRequest", prompt: "Name? " }, DONE]);
  fireEvent.changeText(screen.getByLabelText("Program input"), "Ana");
  await pressButton("Send");
  await pressButton("Next step");
  expect(screen.getByTestId("step-output")).toHaveTextContent("Name? Ana");
  expect(screen.getByText("The program has finished")).toBeOnTheScreen();
});

test("ends on the failing line with its error", async () => {
  const error = { errorType: "NameError", errorMessage: "no", errorFile: "main.py", errorLine: 2 };
  await recordProgram([FIRST_STEP, { event: "done", result: { status: "error", ...error } }]);
  await pressButton("Next step");
  expect(screen.getByText("Line 2 failed")).toBeOnTheScreen();
  expect(screen.getByText("NameError: no")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Next step" })).toBeDisabled();
});

test("Stop keeps the steps recorded so far", async () => {
  await recordProgram([FIRST_STEP]);
  await pressButton("Stop");
  await pressButton("Next step");
  expect(screen.getByText("The program was stopped here")).toBeOnTheScreen();
});

test("leaving the screen stops the recording", async () => {
  const services = await recordProgram([FIRST_STEP]);
  const handleDone = jest.fn();
  services.runner.subscribe("done", handleDone);
  await pressButton("Go back");
  expect(handleDone).toHaveBeenCalledWith(expect.objectContaining({ status: "stopped" }));
});

test("says so when no line ran", async () => {
  await recordProgram([{ event: "done", result: { status: "error" } }]);
  expect(screen.getByText(/No line of your program ran/)).toBeOnTheScreen();
});

test("a link to the screen without a program shows an empty state", async () => {
  await renderApp(createFakeServices(), "/step-through");
  expect(screen.getByText("Nothing to step through")).toBeOnTheScreen();
});
