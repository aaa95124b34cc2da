import { expect } from "@playwright/test";
import { answerPrompt } from "../console/console-actions";
import { test } from "../fixtures";
import { getButton } from "../get-button";
import { pressNextStep, slideTo, stepThroughProgram } from "../stepper/program-actions";
import { inspectScreen } from "./inspect-screen";

test("steps through a loop by button and by slider", async ({ page }) => {
  const code = `prices = [4, 10, 6]
total = 0
for price in prices:
    total += price
    print("So far", total)
print("Total", total)`;
  await stepThroughProgram(page, { "main.py": code });
  await pressNextStep(page, 7);
  await expect(page.getByText("Step 8 of 14")).toBeVisible();
  await expect(page.getByTestId("current-line")).toContainText('print("So far", total)');
  await expect(page.getByLabel("total is 14, int, changed from 4")).toBeVisible();
  await expect(page.getByTestId("step-output")).toHaveText("So far 4");
  await inspectScreen(page, "step-through");

  await slideTo(page, 1);
  await expect(page.getByText("The program has finished")).toBeVisible();
  await expect(page.getByTestId("step-output")).toContainText("Total 20");
  await getButton(page, "Back").click();
  await expect(page.getByTestId("step-output")).not.toContainText("Total");
});

test("records input, follows a call into another file and ends on the error", async ({ page }) => {
  await stepThroughProgram(page, {
    "main.py": `from bills import Bill

bill = Bill({"soup": 6.5, "fish and chips": 14})
people = int(input("People? "))
print(bill.split(people))`,
    "bills.py": `TIP = 1.1

class Bill:
    def __init__(self, items):
        self.items = items

    def split(self, people):
        total = sum(self.items.values()) * TIP
        return total / people`,
  });
  await expect(page.getByRole("textbox", { name: "Program input" })).toBeVisible();
  await inspectScreen(page, "step-through-recording");
  await answerPrompt(page, "0");
  await slideTo(page, 1);
  await expect(page.getByText("ZeroDivisionError: division by zero")).toBeVisible();
  await expect(page.getByTestId("current-line")).toContainText("return total / people");
  await inspectScreen(page, "step-through-error");

  await getButton(page, "Back").click();
  await getButton(page, /^self is Bill/).click();
  await getButton(page, /^items is /).click();
  await expect(page.getByLabel("'soup' is 6.5, float")).toBeVisible();
  await expect(page.getByTestId("step-output")).toHaveText("People? 0");
  const outerValueBox = await page.getByText("22.55").boundingBox();
  const nestedValueBox = await page.getByText("14", { exact: true }).boundingBox();
  expect(nestedValueBox.x).toBeCloseTo(outerValueBox.x, 0);
  await inspectScreen(page, "step-through-call");
  await page.getByRole("radio", { name: "main.py, line 5" }).click();
  await expect(page.getByTestId("current-line")).toContainText("bill.split(people)");
  await inspectScreen(page, "step-through-caller");
});

test("an endless loop far down a long file stops at 10,000 steps", async ({ page }) => {
  const code = `${"# A comment\n".repeat(400)}count = 1\nwhile count != 10:\n    count += 2\n    print(count)`;
  await stepThroughProgram(page, { "main.py": code });
  await slideTo(page, 1);
  await expect(page.getByText("Step 10,000 of 10,000")).toBeVisible();
  await expect(page.getByText(/Recording stopped after 10,000 steps/)).toBeVisible();
  await expect(page.getByTestId("current-line")).toBeInViewport();
  await inspectScreen(page, "step-through-limit");
});

test("shows the drawing as far as the current step", async ({ page }) => {
  const code =
    "import turtle\nfor side in range(5):\n    turtle.forward(200)\n    turtle.right(144)";
  await stepThroughProgram(page, { "main.py": code });
  await pressNextStep(page, 6);
  const line = page.getByTestId("drawing-picture").locator('path[fill="none"]');
  await expect(line).toHaveAttribute("d", "M0 0L200 0L38.2 117.56");
  await inspectScreen(page, "step-through-drawing");
  await getButton(page, "Back").click();
  await expect(line).toHaveAttribute("d", "M0 0L200 0");
});

test("a syntax error leaves nothing to step through", async ({ page }) => {
  await stepThroughProgram(page, { "main.py": "print('hi'" });
  await expect(page.getByText(/No line of your program ran/)).toBeVisible();
  await expect(page.getByRole("log", { name: "Output" })).toContainText("SyntaxError");
  await inspectScreen(page, "step-through-no-steps");
  await page.reload();
  await expect(page.getByText("Nothing to step through")).toBeVisible();
  await inspectScreen(page, "step-through-empty");
});
