import { screen } from "@testing-library/react-native";
import { createFakeServices } from "@test/fakes/services";
import { pressControl, pressButton } from "@test/press-button";
import { renderApp } from "@test/render-app";

test.each(["Learn", "Templates", "Settings"])("the %s tab opens its screen", async (tabName) => {
  await renderApp();

  await pressControl("tab", tabName);

  expect(screen.getByRole("heading", { name: tabName })).toBeOnTheScreen();
});

test("an unknown link shows the not-found screen", async () => {
  await renderApp(createFakeServices(), "/no/such/page");

  expect(screen.getByText("Page not found")).toBeOnTheScreen();
});

test("the not-found screen leads to the Workspace", async () => {
  await renderApp(createFakeServices(), "/no/such/page");

  await pressButton("Go to Workspace");

  expect(screen.getByRole("heading", { name: "Workspace" })).toBeOnTheScreen();
});
