import { expect } from "@playwright/test";
import { sizes } from "@/styles/tokens";
import { test } from "./editor-page-fixture";

test.describe("completion", () => {
  test("offers keywords, builtins, methods and the file's names", async ({ editor, page }) => {
    for (const [before, keys, expected] of [
      ["", "wh", "while"],
      ["", "pr", "print"],
      ["names = []\n", "names.ap", "append"],
      ["if a:\n    subtotal = 1\n", "su", "subtotal"],
      ["größe = 1\n", "grö", "größe"],
      ["self.speed = 1\n", "self.sp", "speed"],
      [`def faraway(): pass\n${"x = 1\n".repeat(2500)}`, "fara", "faraway"],
    ]) {
      await editor.open(before);
      await page.keyboard.type(keys);
      await expect(page.getByRole("option").first()).toHaveText(expected);
    }
  });

  test("a thumb-sized suggestion is accepted by a tap", async ({ editor, page }) => {
    await editor.open();
    await page.keyboard.type("pri");
    const option = page.getByRole("option", { name: "print" });
    expect((await option.boundingBox())?.height).toBeGreaterThanOrEqual(sizes.touchTarget);

    await option.tap();

    await editor.expectContent("print");
    await expect(page.getByRole("textbox")).toBeFocused();
  });

  test("a hardware Tab accepts the first suggestion", async ({ editor, page }) => {
    await editor.open();
    await page.keyboard.type("inp");
    await expect(page.getByRole("option")).toHaveText(["input"]);
    await page.keyboard.press("Tab");
    await editor.expectContent("input");
  });

  test("Enter starts a new line and accepts nothing", async ({ editor, page }) => {
    await editor.open("x = ");
    await page.keyboard.type("a");
    await expect(page.getByRole("listbox")).toBeVisible();
    await page.keyboard.press("Enter");
    await editor.expectContent("x = a\n");
  });

  test("nothing is offered in a string, a comment or a number", async ({ editor, page }) => {
    await page.clock.install();
    for (const keys of ['"pr', "# pr", "1.", "def pr"]) {
      await editor.open();
      await page.keyboard.type(keys);
      await page.clock.runFor(500);
      expect(await page.getByRole("option").count()).toBe(0);
    }
  });
});

test.describe("syntax marks", () => {
  const source = 'a = 1\nprint("🐍" b c)';
  const problem = { message: "invalid syntax", line: 2, column: 11, endLine: 2, endColumn: 12 };

  test("the problem's characters are marked, also after an emoji", async ({ editor, page }) => {
    editor.problemsBySource.set(source, problem);
    await editor.open(source);

    await expect(page.locator(".cm-lintRange-error")).toHaveText("b");
  });

  test("a tap on the message moves the cursor to the mark", async ({ editor, page }) => {
    editor.problemsBySource.set(source, problem);
    await editor.open(source);

    await page.getByRole("button", { name: "Line 2: invalid syntax" }).tap();
    await page.keyboard.type("+");

    await editor.expectContent('a = 1\nprint("🐍" +b c)');
  });

  test("the mark and message go when the code is fixed", async ({ editor, page }) => {
    editor.problemsBySource.set("if a", { ...problem, line: 1, column: 5, endLine: 1 });
    await editor.open("if a");
    await expect(page.getByRole("button")).toBeVisible();

    await page.keyboard.type(": b");

    await expect(page.locator("[class*=cm-lint]")).toHaveCount(0);
    await expect(page.getByRole("button")).toBeHidden();
  });
});

test.describe("find and replace", () => {
  const search = { text: "total", replacement: "sum", isCaseSensitive: false };

  test("matches are highlighted, counted and visited in a loop", async ({ editor, page }) => {
    function getMatches() {
      return editor.session.state.getState().matches;
    }
    await editor.open("total = 1\nTotal = total\n");

    editor.session.setSearch(search);
    await expect(page.locator(".cm-searchMatch")).toHaveCount(3);
    await expect.poll(getMatches).toEqual({ count: 3, selectedNumber: 1 });

    editor.session.sendInput({ type: "searchCommand", command: "findPrevious" });
    await expect.poll(getMatches).toEqual({ count: 3, selectedNumber: 3 });
  });

  test("Replace changes the selected match only", async ({ editor }) => {
    await editor.open("total = total\n");
    editor.session.setSearch(search);
    editor.session.sendInput({ type: "searchCommand", command: "replaceNext" });

    await editor.expectContent("sum = total\n");
  });

  test("Replace all respects case and is one undo step", async ({ editor }) => {
    await editor.open("total = Total + total");
    editor.session.setSearch({ ...search, isCaseSensitive: true });
    editor.session.sendInput({ type: "searchCommand", command: "replaceAll" });
    await editor.expectContent("sum = Total + sum");

    await editor.runCommand("undo");
    await editor.expectContent("total = Total + total");
  });

  test("backslashes and dollar signs are literal", async ({ editor }) => {
    await editor.open('a = "\\n"\n');
    editor.session.setSearch({ ...search, text: "\\n", replacement: "$&\\t" });
    editor.session.sendInput({ type: "searchCommand", command: "replaceAll" });

    await editor.expectContent('a = "$&\\t"\n');
  });

  test("closing removes the highlights", async ({ editor, page }) => {
    await editor.open("total");
    editor.session.setSearch(search);
    await expect(page.locator(".cm-searchMatch")).toHaveCount(1);

    editor.session.setSearch(null);

    await expect(page.locator(".cm-searchMatch")).toHaveCount(0);
  });
});
