import { expect } from "@playwright/test";
import { answerPrompt, getRunStatus, runNewProject } from "../console/console-actions";
import { test } from "../fixtures";
import { getButton } from "../get-button";
import { inspectScreen } from "./inspect-screen";

const TIP_PROGRAM = `bill = float(input("Bill? "))
people = int(input("People? "))
total = bill * 1.15
share = totl / people
print(f"Each pays {share:.2f}")
`;

const COLOR_PROGRAM = `for code, name in enumerate("red green yellow blue magenta cyan".split(), 31):
    print(f"\\033[{code}m{name:8}\\033[{code + 60}mbright\\033[0m\\t\\033[30;{code + 10}m fill \\033[0m")
print("\\033[1mbold\\033[0m \\033[2mdim\\033[0m \\033[4munderlined\\033[0m 1 != 2 -> ok")
print("A sentence that is too long for one line of a phone wraps between its words.")
input("This question is so long that its answer needs a line of its own: ")
`;

test("a run from its prompt to its error", async ({ page }) => {
  await runNewProject(page, TIP_PROGRAM, "Tip splitter");
  await answerPrompt(page, "48");
  await page.getByText("People?").last().waitFor();
  await page.getByRole("textbox", { name: "Program input" }).fill("3");
  await inspectScreen(page, "console-awaiting-input");

  await getButton(page, "Go back").click();
  await inspectScreen(page, "editor-with-active-run");
  await getButton(page, "Run").click();
  await inspectScreen(page, "restart-question");
  await getButton(page, "Cancel").click();
  await getButton(page, "Go back").click();
  await inspectScreen(page, "workspace-with-active-run");

  await getButton(page, /^Open Console/).click();
  await answerPrompt(page, "3");
  await expect(getRunStatus(page)).toHaveText(/^Error/);
  await inspectScreen(page, "console-error");

  await getButton(page, "Clear").click();
  await inspectScreen(page, "console-empty");
});

test("colours and long lines", async ({ page }) => {
  await runNewProject(page, COLOR_PROGRAM, "A project whose name is much too long for the header");
  await expect(getRunStatus(page)).toHaveText("Waiting for input");
  await inspectScreen(page, "console-colours");

  await getButton(page, "Stop").click();
  await inspectScreen(page, "console-stopped");
});

test("a traceback wider than its card, and a toast", async ({ page }) => {
  await runNewProject(
    page,
    'print("The grand total of the whole shopping list is", totl, "pounds")',
  );
  await expect(getRunStatus(page)).toHaveText(/^Error/);

  const rows = (await getButton(page, /^Traceback/).innerText()).split("\n");
  const caretRowIndex = rows.findIndex((row) => row.includes("^^^^"));
  expect(rows[caretRowIndex].indexOf("^")).toBe(rows[caretRowIndex - 1].indexOf("totl"));
  expect(rows[caretRowIndex - 1].length).toBeLessThanOrEqual(42);

  await getButton(page, "Copy").click();
  await inspectScreen(page, "console-wide-traceback");
});

test("starting, and no output", async ({ page }) => {
  const heldRoutes = [];
  await page.route(/python.*\.html/, (route) => heldRoutes.push(route));
  await runNewProject(page, "x = 1");
  await inspectScreen(page, "console-starting");

  await heldRoutes[0].continue();
  await expect(getRunStatus(page)).toHaveText(/^Finished/);
  await inspectScreen(page, "console-no-output");
});
