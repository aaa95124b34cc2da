import { act, render } from "@testing-library/react-native";
import { useEffect, useImperativeHandle } from "react";
import { createRunnerServices, PRELOAD_DELAY_MS } from "@/runner/create-runner-services";
import { runToCompletion } from "@/runner/run-to-completion";
import { LOAD_FAILED_LINE, PAGE_TERMINATED_LINE } from "@/runner/system-lines";
import { ServicesContext } from "@/services/services-context";

const LISTENING = JSON.stringify({ type: "listening" });

function renderRunnerHost() {
  const views = [];
  function WebViewHost({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      postMessage: (message) => views.at(-1).messages.push(JSON.parse(message)),
    }));
    // oxlint-disable-next-line react/exhaustive-deps -- records each mount once
    useEffect(() => void views.push({ ...props, messages: [] }), []);
    return null;
  }
  const { runner, RunnerHost } = createRunnerServices();
  render(
    <ServicesContext value={{ WebViewHost }}>
      <RunnerHost />
    </ServicesContext>,
  );
  const results = [];
  function startRun() {
    return act(async () => {
      const files = [{ fileName: "main.py", content: "" }];
      void runToCompletion(runner, files, "main.py").then((result) => results.push(result));
    });
  }
  return { views, results, startRun };
}

beforeEach(() => jest.useFakeTimers());

test("the hidden page loads after the first screen has drawn", async () => {
  const { views } = renderRunnerHost();
  expect(views).toEqual([]);

  await act(async () => jest.advanceTimersByTime(PRELOAD_DELAY_MS));

  expect(views).toMatchObject([{ mode: "hidden" }]);
});

test("a run before the preload loads the page at once, and only once", async () => {
  const { views, startRun } = renderRunnerHost();

  await startRun();
  await act(async () => views[0].onMessage(LISTENING));
  await act(async () => jest.advanceTimersByTime(PRELOAD_DELAY_MS));

  expect(views).toMatchObject([{ messages: [{ type: "run" }] }]);
});

test("a terminated view ends the run, and a new view serves the next", async () => {
  const { views, results, startRun } = renderRunnerHost();
  await startRun();
  await act(async () => views[0].onMessage(LISTENING));

  await act(async () => views[0].onTerminate());

  expect(results).toMatchObject([{ status: "error", systemLines: [PAGE_TERMINATED_LINE] }]);
  await startRun();
  await act(async () => views[0].onLoadError());
  await act(async () => views[1].onMessage(LISTENING));
  expect(views[1].messages).toMatchObject([{ type: "run" }]);
});

test("a load error ends the run, and the next run mounts a new view", async () => {
  const { views, results, startRun } = renderRunnerHost();
  await startRun();

  await act(async () => views[0].onLoadError());

  expect(results).toMatchObject([{ status: "error", systemLines: [LOAD_FAILED_LINE] }]);
  await startRun();
  expect(views).toHaveLength(2);
});
