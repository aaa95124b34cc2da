import { act, fireEvent, screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";
import { runProject } from "@/console/run-project";
import { getProjectStore } from "@/projects/project-store";
import { createLine, SHOW_TURTLE, toJsonLines } from "@test/drawing-fixtures";
import { createFakeServices } from "@test/fakes/services";
import { pressButton } from "@test/press-button";
import { advanceTime, renderApp } from "@test/render-app";
import { DONE } from "@test/run-scripts";

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 300, height: 300 } } };
const SLOW_CORNER = [SHOW_TURTLE, createLine(100, 0, 1000), createLine(100, 50, 1000)];

async function runDrawing(commands: unknown[]) {
  const services = createFakeServices();
  services.runner.setScript([{ event: "drawing", payload: toJsonLines(commands) }, DONE]);
  await renderApp(services);
  await act(() => runProject(services, getProjectStore(services).create({ name: "Art" }).id));
  await advanceTime();
  fireEvent(screen.getByLabelText("Turtle drawing"), "layout", LAYOUT_EVENT);
}

function listLinePaths() {
  const paths = screen.getByTestId("drawing-picture").findAllByType(Path);
  return paths.filter(({ props }) => props.fill === "none").map(({ props }) => props.d);
}

test("animates the drawing in the Console", async () => {
  await runDrawing(SLOW_CORNER);
  await advanceTime(1500);
  expect(listLinePaths()).toEqual(["M0 0L100 0", expect.stringMatching(/^M100 0L100 2\d/)]);
  await advanceTime(1000);
  expect(listLinePaths()).toEqual(["M0 0L100 0L100 50"]);
});

test("Replay starts a finished drawing again", async () => {
  await runDrawing(SLOW_CORNER);
  await advanceTime(2500);

  await pressButton("Replay drawing");

  expect(listLinePaths()).toEqual([]);
});

test("skips to the end of the animation", async () => {
  await runDrawing(SLOW_CORNER);
  await pressButton("Skip to the end");
  await advanceTime(50);
  expect(listLinePaths()).toEqual(["M0 0L100 0L100 50"]);
});

async function openFullScreen() {
  await runDrawing(SLOW_CORNER);
  await pressButton("Show drawing full screen");
  fireEvent(screen.getByTestId("full-screen-canvas"), "layout", LAYOUT_EVENT);
}

test("Zoom in doubles the scale of the full-screen view", async () => {
  await openFullScreen();

  await pressButton("Zoom in");

  expect(screen.getByText("Zoom 200%")).toBeOnTheScreen();
});

test("Fit to screen resets the zoom", async () => {
  await openFullScreen();
  await pressButton("Zoom in");

  await pressButton("Fit to screen");

  expect(screen.getByText("Zoom 100%")).toBeOnTheScreen();
});

test("says when the drawing has reached its limit", async () => {
  await runDrawing([createLine(1, 1), { op: "limit" }]);
  expect(screen.getByText(/too big to show in full/)).toBeOnTheScreen();
});
