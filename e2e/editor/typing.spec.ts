import { expect } from "@playwright/test";
import { test } from "./editor-page-fixture";

// Each case is the text before, the keys that are typed, and the text after.
const TYPING_CASES: Record<string, [string, string, string][]> = {
  "Enter keeps the indent": [
    ["if a:\n    b", "\nc", "if a:\n    b\n    c"],
    ["def f():\n    return 1", "\nx", "def f():\n    return 1\n    x"],
    ["if a:\n    b", "\n\nc", "if a:\n    b\n\n    c"],
  ],
  "Enter adds an indent after a colon": [
    ["if a:", "\nb", "if a:\n    b"],
    ["if a:\n    for x in y:  ", "\nb", "if a:\n    for x in y:  \n        b"],
    ["if a:  # why", "\nb", "if a:  # why\n    b"],
  ],
  "Enter ignores a colon in a comment or a string": [
    ["a = 1  # note:", "\nb", "a = 1  # note:\nb"],
    ['"""\nArgs:', "\nb", '"""\nArgs:\nb'],
  ],
  "Enter between brackets puts the closing one on its own line": [
    ["a = ", "[\n1", "a = [\n    1\n]"],
  ],
  "a file that is indented with tabs stays so": [
    ["if a:\n\tif b:", "\nc", "if a:\n\tif b:\n\t\tc"],
    ["if a:\n\tb\nif c:", "\nd", "if a:\n\tb\nif c:\n\td"],
    ["if a:\n\tif b:\n\t\tc\n\t\t", "else:", "if a:\n\tif b:\n\t\tc\n\telse:"],
  ],
  "else, elif, except and finally move to their statement": [
    ["", "if a:\nb\nelse:\nc", "if a:\n    b\nelse:\n    c"],
    ["", "if a:\nb\nelif c:\nd", "if a:\n    b\nelif c:\n    d"],
    ["", "try:\na\nexcept:\nb\nfinally:", "try:\n    a\nexcept:\n    b\nfinally:"],
    ["try:\n    if a:\n        b\n        ", "except E:", "try:\n    if a:\n        b\nexcept E:"],
    ["if a:\n    if b:\n        c\n        ", "else:", "if a:\n    if b:\n        c\n    else:"],
    ["if (\n    a\n):\n    b\n    ", "else:", "if (\n    a\n):\n    b\nelse:"],
  ],
  "an else that the user has already aligned stays": [
    ["if a:\n    if b:\n        c\n", "else:", "if a:\n    if b:\n        c\nelse:"],
  ],
  "a name that starts like a keyword is not moved": [
    ["if a:\n    b\n    ", "elsewhere = 1", "if a:\n    b\n    elsewhere = 1"],
    ["if a:\n    b\n    ", "case = 1", "if a:\n    b\n    case = 1"],
  ],
  "brackets and quotes are paired, and typed over": [
    ["", "print(", "print()"],
    ["", 'print("hi")', 'print("hi")'],
    ["", "a = {'k': [1]}", "a = {'k': [1]}"],
    ["", 'f"{a}"', 'f"{a}"'],
    ["", '"""doc"""', '"""doc"""'],
    ["", "# don't", "# don't"],
  ],
};

for (const [title, cases] of Object.entries(TYPING_CASES)) {
  test(title, async ({ editor, page }) => {
    for (const [before, keys, expected] of cases) {
      await editor.open(before);
      await page.keyboard.type(keys);
      await editor.expectContent(expected);
    }
  });
}

test("the Tab key inserts a tab in a file that is indented with tabs", async ({ editor }) => {
  await editor.open("if a:\n\tb\n");
  await editor.runCommand("indent");
  await editor.expectContent("if a:\n\tb\n\t");
});

test("Enter adds an indent of the tab width setting", async ({ editor, page }) => {
  await editor.open("if a:");
  await editor.configure({ tabWidth: 2 });
  await page.keyboard.type("\nb");
  await editor.expectContent("if a:\n  b");
});

test("Backspace removes one indent", async ({ editor, page }) => {
  await editor.open("if a:\n        ");
  await page.keyboard.press("Backspace");
  await editor.expectContent("if a:\n    ");
});

test("Backspace removes both brackets of an empty pair", async ({ editor, page }) => {
  await editor.open("f");
  await editor.pressSymbols("(");
  await page.keyboard.press("Backspace");
  await editor.expectContent("f");
});

test("symbol keys pair and type over brackets as the keyboard does", async ({ editor }) => {
  await editor.open("a");
  await editor.pressSymbols('=["_"]:');
  await editor.expectContent('a=["_"]:');
});

test("the Tab key moves to the next tab stop", async ({ editor }) => {
  await editor.open("  ");
  await editor.runCommand("indent");
  await editor.expectContent("    ");
});

test("Tab and dedent move every selected line", async ({ editor, page }) => {
  await editor.open("a\nb");
  await page.keyboard.press("ControlOrMeta+a");
  await editor.runCommand("indent");
  await editor.expectContent("    a\n    b");
  await editor.runCommand("dedent");
  await editor.expectContent("a\nb");
});

test("the arrow keys move the cursor", async ({ editor }) => {
  await editor.open("ab\ncd");
  await editor.runCommand("cursorUp");
  await editor.runCommand("cursorLeft");
  await editor.pressSymbols("_");
  await editor.runCommand("cursorDown");
  await editor.runCommand("cursorLeft");
  await editor.runCommand("cursorRight");
  await editor.pressSymbols("#");
  await editor.expectContent("a_b\ncd#");
});

test("the comment key and Ctrl+/ toggle a comment", async ({ editor, page }) => {
  await editor.open("if a:\n    b");
  await editor.runCommand("toggleComment");
  await editor.expectContent("if a:\n    # b");
  await page.keyboard.press("ControlOrMeta+/");
  await editor.expectContent("if a:\n    b");
});

test.describe("the keyboard never changes code", () => {
  test("the page asks for no correction", async ({ editor, page }) => {
    await editor.open();
    const codeField = page.getByRole("textbox");
    await expect(codeField).toHaveAttribute("autocorrect", "off");
    await expect(codeField).toHaveAttribute("autocapitalize", "off");
    await expect(codeField).toHaveAttribute("spellcheck", "false");
  });

  test("curly quotes are typed as straight ones", async ({ editor, page }) => {
    await editor.open();
    for (const text of ["“", "a", "”", "\u00a0", "‘", "b", "’"]) {
      await page.keyboard.insertText(text);
    }
    await editor.expectContent(`"a" 'b'`);
  });

  test("a double space or hyphen is not replaced", async ({ editor, page }) => {
    for (const [before, replacement, expected] of [
      ["a ", ". ", "a  "],
      ["a -", "—", "a --"],
    ]) {
      await editor.open(before);
      await page.keyboard.press("Shift+ArrowLeft");
      await page.keyboard.insertText(replacement);
      await editor.expectContent(expected);
    }
  });

  test("an autocorrection is cancelled", async ({ editor, page }) => {
    await editor.open("prnt");
    const isAllowed = await page.getByRole("textbox").evaluate((element) => {
      const init = { inputType: "insertReplacementText", cancelable: true, bubbles: true };
      return element.dispatchEvent(new InputEvent("beforeinput", init));
    });
    expect(isAllowed).toBe(false);
  });

  test("pasted curly quotes are kept", async ({ editor, page }) => {
    await editor.open();
    await page.getByRole("textbox").evaluate((element) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData("text/plain", "# “a”\r\nb");
      element.dispatchEvent(new ClipboardEvent("paste", { clipboardData, bubbles: true }));
    });
    await editor.expectContent("# “a”\nb");
  });
});
