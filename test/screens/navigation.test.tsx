import { fireEvent, screen } from "@testing-library/react-native";
import { createFakeServices } from "@test/fakes/services";
import { advanceTime, renderApp } from "@test/render-app";

test.each(["Learn", "Templates", "Settings"])("the %s tab opens its screen", async (tabName) => {
  await renderApp();

  fireEvent.press(screen.getByRole("tab", { name: tabName }));
  await advanceTime();

  expect(screen.getByRole("heading", { name: tabName })).toBeOnTheScreen();
});

test("an unknown link shows the not-found screen", async () => {
  await renderApp(createFakeServices(), "/no/such/page");

  expect(screen.getByText("Page not found")).toBeOnTheScreen();
});

test("the not-found screen leads to the Workspace", async () => {
  await renderApp(createFakeServices(), "/no/such/page");

  fireEvent.press(screen.getByRole("button", { name: "Go to Workspace" }));
  await advanceTime();

  expect(screen.getByRole("heading", { name: "Workspace" })).toBeOnTheScreen();
});
