import { expect, type Page } from "@playwright/test";
import { addFile, createProject, getActiveLineNumber } from "../editor/editor-actions";
import { test } from "../fixtures";
import { getButton } from "../get-button";
import { answerPrompt, getOutput, getRunStatus, runNewProject } from "./console-actions";

function getScrollOffset(page: Page) {
  return getOutput(page).evaluate((element) => element.scrollTop);
}

test("the latest 5,000 lines are kept, below a line that says so", async ({ page }) => {
  await runNewProject(page, "for n in range(1, 20_001):\n    print('line', n)\n");
  await expect(getRunStatus(page)).toHaveText(/^Finished/);
  await expect(getRunStatus(page)).toBeInViewport();

  await getButton(page, "Jump to top").click();

  await expect(page.getByText("15,000 earlier lines were dropped")).toBeInViewport();
  await expect(page.getByText(/^line 15001\s/)).toBeInViewport();
});

test("Next error visits each error in long output", async ({ page }) => {
  const code = `import sys
for n in range(1, 3001):
    print("word " * (n % 30))
    if n in (500, 2000):
        print("problem", n, file=sys.stderr)
`;
  await runNewProject(page, code);
  await expect(getRunStatus(page)).toHaveText(/^Finished/);

  for (const errorText of ["problem 500", "problem 2000", "problem 500"]) {
    await getButton(page, "Jump to next error").click();
    await expect(page.getByText(errorText)).toBeInViewport();
  }
});

test("output follows the end only until the user scrolls up", async ({ page }) => {
  await runNewProject(
    page,
    "import time\nfor n in range(4000):\n    print(n)\n    time.sleep(0.02)\n",
  );
  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(1000);

  await getOutput(page).hover();
  await page.mouse.wheel(0, -600);
  await expect(getRunStatus(page)).not.toBeInViewport();
  await page.waitForTimeout(500);
  const scrollOffset = await getScrollOffset(page);
  await page.waitForTimeout(500);
  expect(await getScrollOffset(page)).toBe(scrollOffset);

  await getButton(page, "Jump to bottom").click();
  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(scrollOffset + 2000);
});

test("Stop ends an endless print without newlines", async ({ page }) => {
  await runNewProject(page, 'while True: print("x", end="")');
  await expect(getOutput(page)).toContainText("xxxxxxxx");

  await getButton(page, "Stop").click();

  await expect(getRunStatus(page)).toHaveText(/^Stopped/);
});

test("clearing the screen and rewriting a line leave only the last text", async ({ page }) => {
  const code =
    'import os\nprint("old")\nos.system("cls")\nprint("10%", end="\\r")\nprint("\\033[32m99%")\n';

  await runNewProject(page, code);

  await expect(getOutput(page)).toHaveText(/^99%Finished/);
});

test("the input field keeps focus from one prompt to the next", async ({ page }) => {
  await runNewProject(page, 'input("First? ")\ninput("Second? ")\n');

  await answerPrompt(page, "1");

  await expect(getOutput(page)).toContainText("Second?");
  await expect(page.getByRole("textbox", { name: "Program input" })).toBeFocused();
});

test("tapping an error in an imported file opens that file", async ({ page }) => {
  await page.goto("/");
  await createProject(page, "Bill", "import money\nmoney.split(10, 0)\n");
  await addFile(page, "money.py", "def split(total, count):\n    return total / count\n\n\n");
  await page.getByRole("tab", { name: "main.py" }).click();
  await getButton(page, "Run").click();

  await getButton(page, /ZeroDivisionError: division/).click();

  await expect(page.getByRole("tab", { name: "money.py", selected: true })).toBeVisible();
  await expect(getActiveLineNumber(page)).toHaveText("2");
});

test("a file closed before Stop at a prompt is there in the next run", async ({ page }) => {
  const code =
    'with open("log.txt", "a") as log:\n    log.write("x")\ninput(open("log.txt").read() + "? ")\n';
  await runNewProject(page, code);
  await expect(getRunStatus(page)).toHaveText("Waiting for input");
  await getButton(page, "Stop").click();

  await getButton(page, "Run").click();

  await expect(getOutput(page)).toContainText("xx?");
});

test("a runtime that fails to load ends the run as an error", async ({ page }) => {
  await page.route(/python.*\.html/, (route) => route.abort());

  await runNewProject(page, 'print("hi")');

  await expect(getRunStatus(page)).toHaveText(/^Error/);
  await expect(getOutput(page)).toContainText("Python");
});

test("the next run works after the runtime's process has ended", async ({ page }) => {
  await runNewProject(page, 'print(input("Word? ").upper())');
  await expect(getRunStatus(page)).toHaveText("Waiting for input");
  await page.getByTitle("Python runtime").dispatchEvent("terminate");
  await expect(getRunStatus(page)).toHaveText(/^Error/);

  await getButton(page, "Run").click();
  await answerPrompt(page, "again");

  await expect(getOutput(page)).toContainText("AGAIN");
});
