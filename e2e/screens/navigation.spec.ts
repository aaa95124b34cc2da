import { test } from "../fixtures";
import { inspectScreen } from "./inspect-screen";

test("not-found screen", async ({ page }) => {
  await page.goto("/no/such/page");
  await page.getByText("Page not found").waitFor();
  await inspectScreen(page, "not-found");
});
