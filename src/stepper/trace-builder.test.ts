import { expect, test } from "vitest";
import { createPlainResult } from "@/runner/create-plain-result";
import { createLine, toJsonLines } from "@test/drawing-fixtures";
import { formatTraceLine, MAIN_FRAME } from "@test/trace-fixtures";
import { getOutputTail, type Trace } from "./trace";
import { MAX_STEP_COUNT, TraceBuilder } from "./trace-builder";

const FIRST_STEP = formatTraceLine({ stack: [[0, 1]], frames: [MAIN_FRAME] });
const NEXT_STEP = formatTraceLine({ stack: [[0, 2]] });

function startTrace() {
  const builder = new TraceBuilder();
  builder.appendSteps(FIRST_STEP);
  return builder;
}

function finishTrace(builder: TraceBuilder, status: "finished" | "error" | "stopped" = "finished") {
  const trace = builder.finish(createPlainResult(status, 1));
  if (trace === null) {
    throw new Error("finish returned null");
  }
  return trace;
}

function listOutputs(trace: Trace) {
  const tails = trace.steps.map((step) => getOutputTail(trace, step, 3));
  return tails.map(({ chunks }) => chunks.map(({ text }) => text).join(""));
}

test("has no trace when no line ran", () => {
  expect(new TraceBuilder().finish(createPlainResult("error", 1))).toBeNull();
});

test("gives each step the variables of its own moment", () => {
  const builder = startTrace();
  builder.appendSteps(
    formatTraceLine({ stack: [[0, 2]], changes: [[0, "x", 0]], values: [["int", "1"]] }),
  );
  builder.appendSteps(
    formatTraceLine({ stack: [[0, 3]], changes: [[0, "x", 1]], values: [["int", "2"]] }),
  );
  builder.appendSteps(formatTraceLine({ kind: "end", stack: [[0, 0]], changes: [[0, "x", null]] }));
  expect(finishTrace(builder).steps.map((step) => step.stack[0].frame.variables)).toMatchObject([
    [],
    [{ value: { text: "1" }, previousValue: null, changeStepIndex: 1 }],
    [{ value: { text: "2" }, previousValue: { text: "1" }, changeStepIndex: 2 }],
    [],
  ]);
});

test("gives each step the output and drawing that came before it", () => {
  const builder = startTrace();
  builder.appendOutput({ stream: "stdout", text: "Name? " });
  builder.appendOutput({ stream: "stdin", text: "Ana\n" });
  builder.appendSteps(NEXT_STEP);
  builder.appendOutput({ stream: "stdout", text: "Hi\n" });
  builder.appendDrawing(toJsonLines([createLine(1, 1)]));
  const trace = finishTrace(builder, "stopped");
  expect(listOutputs(trace)).toEqual(["", "Name? Ana", "Name? Ana\nHi"]);
  expect(trace.steps.map((step) => step.drawingCommandCount)).toEqual([0, 0, 1]);
});

test("leaves the traceback out of the output", () => {
  const builder = startTrace();
  builder.appendOutput({ stream: "stderr", text: "warning\n" });
  builder.appendSteps(formatTraceLine({ kind: "end", stack: [[0, 1]] }));
  builder.appendOutput({ stream: "stderr", text: "Traceback\n" });
  expect(listOutputs(finishTrace(builder, "error"))).toEqual(["", "warning"]);
});

test("shows only the last lines of long output", () => {
  const builder = startTrace();
  for (let number = 1; number <= 100; number += 1) {
    builder.appendOutput({ stream: "stdout", text: `${number}\n` });
    builder.appendSteps(NEXT_STEP);
  }
  const trace = finishTrace(builder);
  expect(listOutputs(trace).at(-1)).toBe("98\n99\n100");
  expect(trace.steps.findIndex((step) => getOutputTail(trace, step, 3).isCut)).toBe(4);
});

test("skips invalid lines and unknown frames", () => {
  const builder = startTrace();
  builder.appendSteps(`{oops\n["line"]\n${formatTraceLine({ stack: [[99, 1]] })}`);
  expect(finishTrace(builder).steps.map(({ event }) => event.kind)).toEqual(["line", "end"]);
});

test("keeps no step beyond the limit, apart from the end of the run", () => {
  const builder = startTrace();
  builder.appendSteps(NEXT_STEP.repeat(2 * MAX_STEP_COUNT));
  expect(finishTrace(builder).steps).toHaveLength(MAX_STEP_COUNT + 1);
});
