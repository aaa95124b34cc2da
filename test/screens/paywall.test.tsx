import { fireEvent, screen } from "@testing-library/react-native";
import { unavailableBilling } from "@/pro/unavailable-billing";
import {
  createFailure,
  createFakeBilling,
  createPendingAnswer,
  NOT_OWNED,
  OWNED,
} from "@test/fakes/billing";
import { createFakeServices } from "@test/fakes/services";
import { grantPro } from "@test/grant-pro";
import { pressButton } from "@test/press-button";
import { advanceTime, renderApp } from "@test/render-app";

const BUY = "Buy for $4.99";
const OFFLINE_MESSAGE = "You're offline — try again when connected.";

async function openSettings({ billing = createFakeBilling(), isPro = false } = {}) {
  const services = createFakeServices({ billing });
  if (isPro) {
    await grantPro(services);
  }
  return { app: await renderApp(services, "/settings"), ...services };
}

async function openPaywall(options) {
  const result = await openSettings(options);
  await pressButton(/^Pynook Pro/);
  return result;
}

function expectProStatus(status) {
  expect(screen.getByRole("button", { name: `Pynook Pro, ${status}` })).toBeOnTheScreen();
}

describe("the price", () => {
  test("replaces the loading state", async () => {
    const price = createPendingAnswer();
    await openPaywall({ billing: createFakeBilling({ getProduct: price.promise }) });
    expect(screen.getByRole("button", { name: "Loading price…" })).toBeDisabled();

    price.resolve({ ok: true, value: "5,49 €" });
    await advanceTime();

    expect(screen.getByRole("button", { name: "Buy for 5,49 €" })).toBeEnabled();
  });

  test("can be loaded again after being offline", async () => {
    const billing = createFakeBilling({ getProduct: createFailure("offline") });
    await openPaywall({ billing });
    expect(screen.getByRole("alert")).toHaveTextContent(OFFLINE_MESSAGE);

    billing.answers.getProduct = { ok: true, value: "$4.99" };
    await pressButton("Try again");

    expect(screen.getByRole("button", { name: BUY })).toBeEnabled();
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("is not offered by a build without a store adapter", async () => {
    await openPaywall({ billing: unavailableBilling });

    expect(screen.getByRole("alert")).toHaveTextContent(/^Purchases are unavailable/);
    expect(screen.queryByRole("button", { name: /^Buy/ })).toBeNull();
  });
});

describe("buying", () => {
  test("returns to the previous screen with Pro active", async () => {
    await openPaywall();

    await pressButton(BUY);

    expect(screen).toHavePathname("/settings");
    expectProStatus("Active");
  });

  test("lasts through an offline restart", async () => {
    const { app, keyValueStore } = await openPaywall();
    await pressButton(BUY);
    app.unmount();

    await renderApp(createFakeServices({ keyValueStore }), "/settings");

    expectProStatus("Active");
  });

  test("happens once for a double tap", async () => {
    const { billing } = await openPaywall({
      billing: createFakeBilling({ buy: createPendingAnswer().promise }),
    });
    const buyButton = screen.getByRole("button", { name: BUY });

    fireEvent.press(buyButton);
    fireEvent.press(buyButton);
    await advanceTime();

    expect(screen.getByRole("button", { name: "Buying…" })).toBeBusy();
    expect(screen.getByRole("button", { name: "Restore purchases" })).toBeDisabled();
    expect(billing.calledMethods.filter((method) => method === "buy")).toHaveLength(1);
  });

  test("completes after the Paywall is closed, without leaving the current screen", async () => {
    const purchase = createPendingAnswer();
    await openPaywall({ billing: createFakeBilling({ buy: purchase.promise }) });
    await pressButton(BUY);
    await pressButton("Close");

    purchase.resolve(OWNED);
    await advanceTime();

    expect(screen).toHavePathname("/settings");
    expectProStatus("Active");
  });
});

describe("restoring on the Paywall", () => {
  test("returns to the previous screen with Pro active", async () => {
    await openPaywall({ billing: createFakeBilling({ restore: OWNED }) });

    await pressButton("Restore purchases");

    expect(screen).toHavePathname("/settings");
    expectProStatus("Active");
  });
});

test.each([
  ["buy", "cancelled", createFailure("cancelled"), /^Purchase cancelled/],
  ["buy", "offline", createFailure("offline"), OFFLINE_MESSAGE],
  ["buy", "refused", createFailure("refused"), /^The store couldn't complete/],
  ["buy", "unconfirmed", NOT_OWNED, /^The store hasn't confirmed/],
  ["restore", "cancelled", createFailure("cancelled"), "Restore cancelled."],
  ["restore", "offline", createFailure("offline"), OFFLINE_MESSAGE],
  ["restore", "refused", createFailure("refused"), /^The store couldn't restore/],
  ["restore", "not owned", NOT_OWNED, /^Nothing to restore/],
])("%s, %s: the Paywall says so and still offers Pro", async (method, _name, answer, message) => {
  await openPaywall({ billing: createFakeBilling({ [method]: answer }) });

  await pressButton(method === "buy" ? BUY : "Restore purchases");

  expect(screen.getByRole("alert")).toHaveTextContent(message);
  expect(screen.getByRole("button", { name: BUY })).toBeEnabled();
});

test("a Pro user is not offered a second purchase", async () => {
  await openPaywall({ isPro: true });

  expect(screen.getByRole("heading", { name: "You have Pynook Pro" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: BUY })).toBeNull();
});

test.each([
  ["owned", false, OWNED, "Pro is restored.", "Active"],
  ["not owned", false, NOT_OWNED, /^Nothing to restore/, "Not active"],
  ["offline", true, createFailure("offline"), OFFLINE_MESSAGE, "Active"],
  ["refused", true, createFailure("refused"), /^The store couldn't restore/, "Active"],
])("Restore in Settings, %s", async (_name, isPro, restore, message, expectedStatus) => {
  await openSettings({ billing: createFakeBilling({ restore }), isPro });

  await pressButton("Restore purchases");

  expect(screen.getByRole("alert")).toHaveTextContent(message);
  expectProStatus(expectedStatus);
});

describe("verification at launch", () => {
  test.each([
    ["offline keeps Pro", true, createFailure("offline"), "Active"],
    ["a pending answer keeps Pro", true, createPendingAnswer().promise, "Active"],
    ["not owned removes Pro", true, NOT_OWNED, "Not active"],
    ["owned grants Pro", false, OWNED, "Active"],
    ["a refusal leaves a free user free", false, createFailure("refused"), "Not active"],
  ])("%s, silently", async (_name, isPro, verify, expectedStatus) => {
    await openSettings({ billing: createFakeBilling({ verify }), isPro });

    expectProStatus(expectedStatus);
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("a refusal keeps Pro and shows a toast", async () => {
    await openSettings({ billing: unavailableBilling, isPro: true });

    expectProStatus("Active");
    expect(screen.getByRole("alert")).toHaveTextContent(/Pro is still active/);
  });
});
