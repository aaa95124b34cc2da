import { expect, type Page } from "@playwright/test";
import { answerPrompt } from "../console/console-actions";
import { test } from "../fixtures";
import { getButton } from "../get-button";
import { runProgram } from "../stepper/program-actions";
import { inspectScreen } from "./inspect-screen";

const FLOWER = `import turtle
turtle.title("Flower")
turtle.shape("turtle")
turtle.speed(1)
petals = int(turtle.numinput("Flower", "How many petals?"))
turtle.color("firebrick", "gold")
for _ in range(petals):
    with turtle.fill():
        for _ in range(2):
            turtle.circle(120, 70)
            turtle.left(110)
    turtle.left(360 / petals)
turtle.dot(40, "saddle brown")
turtle.teleport(0, -185)
turtle.write("A flower", align="center", font=("Arial", 18, "bold"))
turtle.teleport(110, -165)
turtle.color("dark green", "yellow green")`;

function getPicture(page: Page) {
  return page.getByTestId("drawing-picture").last();
}

async function getViewBox(page: Page) {
  const viewBox = await getPicture(page).locator("svg").first().getAttribute("viewBox");
  const [left = 0, top = 0, width = 0] = (viewBox ?? "").split(" ").map(Number);
  return { left, top, width };
}

test("animates a drawing in the Console, then zooms and pans it", async ({ page }) => {
  await runProgram(page, FLOWER);
  await answerPrompt(page, "8");
  await getButton(page, "Skip to the end").click();
  await expect(getPicture(page).getByText("A flower")).toBeInViewport();
  await expect(getPicture(page).locator('[fill="#ffd700"]')).toHaveCount(8);
  await inspectScreen(page, "drawing");

  await getButton(page, "Show drawing full screen").click();
  await inspectScreen(page, "drawing-full-screen");
  const fitted = await getViewBox(page);
  await getButton(page, "Zoom in").click();
  await expect(page.getByText("Zoom 200%")).toBeVisible();
  const zoomed = await getViewBox(page);
  expect(zoomed.width).toBeCloseTo(fitted.width / 2);

  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 10 });
  await page.mouse.up();
  await expect.poll(async () => (await getViewBox(page)).left).toBeGreaterThan(zoomed.left);
  await getButton(page, "Fit to screen").click();
  await expect.poll(() => getViewBox(page)).toEqual(fitted);
});

test("pinches to zoom", async ({ page, context }) => {
  await runProgram(page, "import turtle\nturtle.circle(100)");
  await getButton(page, "Show drawing full screen").click();
  const fitted = await getViewBox(page);
  const session = await context.newCDPSession(page);
  for (let spread = 30; spread <= 150; spread += 20) {
    await session.send("Input.dispatchTouchEvent", {
      type: spread === 30 ? "touchStart" : "touchMove",
      touchPoints: [-spread, spread].map((offset, id) => ({ x: 195 + offset, y: 400, id })),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await expect.poll(async () => (await getViewBox(page)).width).toBeLessThan(fitted.width * 0.8);
});

test("with reduced motion the drawing appears without animation", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await runProgram(page, "import turtle\nturtle.speed(1)\nturtle.forward(9000)");
  const line = getPicture(page).locator('path[fill="none"]');
  expect(await line.getAttribute("d")).toBe("M0 0L9000 0");
});

test("an endless drawing loop says that it is cut short, and stops", async ({ page }) => {
  const code = `import turtle
turtle.tracer(0)
turtle.bgcolor("black")
turtle.color("cyan")
while True:
    turtle.forward(300)
    turtle.left(170)`;
  await runProgram(page, code);
  await expect(page.getByText(/too big to show in full/)).toBeVisible();
  await getButton(page, "Stop").click();
  await expect(page.getByRole("status")).toContainText("Stopped");
  await inspectScreen(page, "drawing-limit");
});

test("a lesson shows its drawing inline, and steps through it", async ({ page }) => {
  await page.goto("/lesson/meet-the-turtle");
  await getButton(page, "Run").first().click();
  await expect(getButton(page, "Replay drawing")).toBeVisible();
  await expect(getPicture(page).locator('path[fill="none"]').first()).toBeInViewport();
  await inspectScreen(page, "drawing-in-lesson");
  await getButton(page, "Step through").first().click();
  await expect(page.getByText("Drawing so far")).toBeVisible();
});
