import { devices, expect, type Page } from "@playwright/test";
import { test } from "./editor-page-fixture";

// CodeMirror chooses how it reads composition, Enter and Backspace by the user agent.
const USER_AGENTS = {
  default: devices["Desktop Chrome"].userAgent,
  Android: devices["Pixel 7"].userAgent,
};

async function connectKeyboard(page: Page) {
  const input = await page.context().newCDPSession(page);
  return {
    async compose(...steps: string[]) {
      for (const text of steps) {
        const selection = { selectionStart: text.length, selectionEnd: text.length };
        await input.send("Input.imeSetComposition", { text, ...selection });
      }
    },
    commit: (text: string) => input.send("Input.insertText", { text }),
  };
}

for (const [inputMethod, userAgent] of Object.entries(USER_AGENTS)) {
  test.describe(inputMethod, () => {
    test.use({ userAgent });

    test("only the committed text of a composition remains", async ({ editor, page }) => {
      const keyboard = await connectKeyboard(page);
      await editor.open("name = ");
      await editor.pressSymbols('"');

      await keyboard.compose("n", "に", "にほ", "にほん");
      await keyboard.commit("日本");

      await editor.expectContent('name = "日本"');
    });

    test("the app holds a word that is still being composed", async ({ editor, page }) => {
      const keyboard = await connectKeyboard(page);
      await editor.open();

      await keyboard.compose("t", "to", "tot");

      await editor.expectContent("tot");
    });

    test("a symbol key during composition keeps the word once", async ({ editor, page }) => {
      const keyboard = await connectKeyboard(page);
      await editor.open();

      await keyboard.compose("p", "pri", "print");
      await editor.pressSymbols("(");
      await keyboard.compose("x", "xy");
      await keyboard.commit("xy");

      await editor.expectContent("print(xy)");
    });

    test("a suggestion replaces the word that is being composed", async ({ editor, page }) => {
      const keyboard = await connectKeyboard(page);
      await editor.open();
      await keyboard.compose("w", "wh");

      await page.getByRole("option", { name: "while" }).tap();
      await keyboard.commit(" ");

      await editor.expectContent("while ");
    });

    test("composition continues in another document", async ({ editor, page }) => {
      const keyboard = await connectKeyboard(page);
      const firstDocument = await editor.open("first = ");
      await keyboard.compose("o", "on");

      await editor.open("a much longer second = ");
      await keyboard.compose("t", "tw");
      await keyboard.commit("two");

      await editor.expectContent("a much longer second = two");
      expect(firstDocument.getContent()).toBe("first = on");
    });

    test("Enter indents and Backspace removes the indent", async ({ editor, page }) => {
      await editor.open("if a:");

      await page.keyboard.press("Enter");
      await editor.expectContent("if a:\n    ");

      await page.keyboard.press("Backspace");
      await editor.expectContent("if a:\n");
    });

    test("hardware shortcuts reach the app and change no code", async ({ editor, page }) => {
      const actions: string[] = [];
      editor.session.setShortcutListener((action) => actions.push(action));
      await editor.open("a");

      for (const key of ["Enter", "f", "s"]) {
        await page.keyboard.press(`Control+${key}`);
      }

      await expect.poll(() => actions).toEqual(["run", "find", "save"]);
      await editor.expectContent("a");
    });
  });
}
