import { expect } from "@playwright/test";
import {
  addFile,
  chooseEditorMenuItem,
  createProject,
  getEditorFrame,
  setCode,
  typeCode,
} from "../editor/editor-actions";
import { test } from "../fixtures";
import { getButton } from "../get-button";
import { inspectScreen } from "./inspect-screen";

const PROGRAM = `def add_tip(bill, percent):
    if percent > 0:
        return bill * (1 + percent / 100)
    return bill

# Ask for the numbers
bill = float(input("Bill? "))
people = int(input("People? "))

total = add_tip(bill, 15)
share = total / people
print(f"Each pays {share:.2f}")
`;

test("editor screens", async ({ page }) => {
  const editorFrame = getEditorFrame(page);
  await page.goto("/");
  await createProject(page, "Tip splitter");
  await inspectScreen(page, "editor-empty");

  await addFile(page, "money.py");
  await page.getByRole("tab", { name: "money.py" }).click();
  await inspectScreen(page, "editor-file-menu");
  await getButton(page, "Close").click();

  await page.getByRole("tab", { name: "main.py" }).click();
  await setCode(page, PROGRAM);
  await inspectScreen(page, "editor");

  await getButton(page, "More keys").click();
  await typeCode(page, "p");
  await expect(editorFrame.getByRole("listbox")).toBeVisible();
  await inspectScreen(page, "editor-completion");

  await typeCode(page, "eople 2");
  await expect(editorFrame.getByRole("button", { name: /^Line 13/ })).toBeVisible();
  await inspectScreen(page, "editor-syntax-error");

  await setCode(page, PROGRAM);
  await chooseEditorMenuItem(page, "Wrap long lines");
  await chooseEditorMenuItem(page, "Find and replace");
  await page.getByRole("textbox", { name: "Find in this file" }).fill("bill");
  await inspectScreen(page, "editor-find");

  await getButton(page, "More options").click();
  await inspectScreen(page, "editor-menu");

  await getButton(page, "Data files, None").click();
  await inspectScreen(page, "editor-no-data-files");
});

test("data file screens", async ({ page }) => {
  await page.goto("/");
  await createProject(
    page,
    "A project with a name that is much too long for the header",
    'open("scores.csv", "w").write("Ana,12\\nBen,9")\nopen("save.bin", "wb").write(bytes(3000))',
  );
  await getButton(page, "Run").click();
  await expect(page.getByText(/^Finished/)).toBeVisible();
  await page.goBack();

  await chooseEditorMenuItem(page, "Data files, 2");
  await inspectScreen(page, "editor-data-files");

  await getButton(page, /^scores\.csv/).click();
  await expect(page.getByRole("dialog").getByText("Ben,9")).toBeVisible();
  await inspectScreen(page, "editor-data-file");
});
