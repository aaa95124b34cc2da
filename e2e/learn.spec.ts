import { expect } from "@playwright/test";
import { becomePro } from "./billing-actions";
import { content } from "./bundled-content";
import { expectCode, getActiveLineNumber, getCodeField, setCode } from "./editor/editor-actions";
import { test } from "./fixtures";
import { getButton } from "./get-button";

const CHALLENGE_URL = "/challenge/count-the-vowels";
const VOWEL_COUNTER = 'print(sum(c in "aeiou" for c in input("Text? ").lower()))';

test("acceptance check 8: editing a copy of a template leaves the template unchanged", async ({
  page,
}) => {
  const converter = content.templates.find((template) => template.kind === "converter");
  const [firstLine] = converter.files[0].content.split("\n");
  await page.goto("/");
  await page.getByRole("tab", { name: "Templates" }).click();
  await page.getByRole("radio", { name: "Converter" }).click();
  await getButton(page, `${converter.title}, ${converter.summary}, Converter`).click();

  await getButton(page, "Use template").click();
  await page.getByRole("textbox", { name: "Project name" }).fill("Conv");
  await getButton(page, "Create").click();
  await expect(getCodeField(page)).toContainText(firstLine);
  await setCode(page, "edited = True");
  await getButton(page, "Go back").click();

  await expect(page.getByText(firstLine)).toBeVisible();
  await expect(page.getByText("edited = True")).toBeHidden();
  await getButton(page, "Go back").click();
  await page.getByRole("tab", { name: "Workspace" }).click();
  await getButton(page, /^Conv, /).click();
  await expectCode(page, "edited = True");
});

test("acceptance check 9: a correct solution passes and category progress increases", async ({
  page,
}) => {
  await page.goto("/learn");
  await getButton(page, /^Loops, 0 of/).click();
  await getButton(page, /^Count the vowels, /).click();

  await setCode(page, VOWEL_COUNTER);
  await getButton(page, "Check").click();

  await expect(page.getByText("All 5 tests passed")).toBeVisible();
  await getButton(page, "Close").click();
  await getButton(page, "Go back").click();
  await expect(getButton(page, /^Count the vowels, .*Solved$/)).toBeVisible();
  await getButton(page, "Go back").click();
  await expect(getButton(page, /^Loops, 1 of/)).toBeVisible();
});

test("each test of a check starts from clean state", async ({ page }) => {
  await page.goto(CHALLENGE_URL);
  const stateProbe = [
    "import math, os",
    'assert not hasattr(math, "seen") and not os.path.exists("seen")',
    "math.seen = True",
    'open("seen", "w").close()',
  ];

  await setCode(page, [...stateProbe, VOWEL_COUNTER].join("\n"));
  await getButton(page, "Check").click();

  await expect(page.getByText("All 5 tests passed")).toBeVisible();
});

test("an endless loop fails one test, and the later tests still pass", async ({ page }) => {
  await page.goto(CHALLENGE_URL);

  await setCode(
    page,
    'text = input()\nwhile text == "rhythm": pass\nprint(sum(c in "aeiouAEIOU" for c in text))',
  );
  await getButton(page, "Check").click();

  await expect(page.getByText("4 of 5 tests passed")).toBeVisible();
  await expect(page.getByText(/still running after 3 seconds/)).toBeVisible();
});

test("an error in a check leads to its line", async ({ page }) => {
  await page.goto(CHALLENGE_URL);
  await setCode(page, "text = input()\nprint(totl)\n");
  await getButton(page, "Check").click();

  await getButton(page, "Go to line 2").click();

  await expect(getActiveLineNumber(page)).toHaveText("2");
});

test("a Pro user applies a fix from the results of a check", async ({ page }) => {
  await becomePro(page);
  await page.goto(CHALLENGE_URL);
  await setCode(page, "total = 1\nprint(totl)");
  await getButton(page, "Check").click();

  await getButton(page, "Apply fix").click();
  await getButton(page, "Keep trying").click();

  await expectCode(page, "total = 1\nprint(total)");
});

test("the locked explanation closes the results and opens the Paywall", async ({ page }) => {
  await page.goto(CHALLENGE_URL);
  await setCode(page, "print(totl)");
  await getButton(page, "Check").click();

  await getButton(page, /Explanation/).click();

  await expect(getButton(page, /^Buy for/)).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("More scrolls a long task to its example", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto("/challenge/pantry-save-file");
  await expect(page.getByText("Example input")).not.toBeInViewport();

  await getButton(page, "Show more of the task").click();

  await expect(page.getByText("Example input")).toBeInViewport();
});

test("running a block at the bottom of the screen scrolls to its output", async ({ page }) => {
  await page.goto("/lesson/counting-with-range");
  const runButton = getButton(page, "Run").nth(2);
  await runButton.evaluate((element) => element.scrollIntoView({ block: "end" }));

  await runButton.click();

  await expect(page.getByText(/Bus at 9:00/)).toBeInViewport({ ratio: 0.5 });
});

test("a lesson block reads input and prints inline", async ({ page }) => {
  await page.goto("/lesson/asking-a-question");

  await getButton(page, "Run").first().click();
  await page.getByRole("textbox", { name: "Program input" }).fill("mango");
  await getButton(page, "Send").click();

  await expect(page.getByRole("log")).toContainText("One large mango, coming up!");
});
