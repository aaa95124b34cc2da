import { describe, expect, test } from "vitest";
import {
  createFailure,
  createFakeBilling,
  createPendingAnswer,
  NOT_OWNED,
  OWNED,
} from "@test/fakes/billing";
import { createFakeKeyValueStore } from "@test/fakes/key-value-store";
import { grantPro, PRO_ENTITLEMENT } from "@test/grant-pro";
import { storageKeys } from "@/storage/keys";
import { getEntitlement } from "./entitlement-store";
import { getPurchases } from "./purchases";
import { unavailableBilling } from "./unavailable-billing";

async function createUser({ billing, isPro = false }) {
  const services = { billing, keyValueStore: createFakeKeyValueStore(), createId: () => "id" };
  if (isPro) {
    await grantPro(services);
  }
  const entitlement = getEntitlement(services);
  await entitlement.load();
  return { ...services, purchases: getPurchases(services), getCached: entitlement.store.getState };
}

test("a purchase is written without waiting for the save delay", async () => {
  const { purchases, keyValueStore } = await createUser({ billing: createFakeBilling() });

  await purchases.performAction("buy");
  await new Promise(setImmediate);

  expect(JSON.parse(keyValueStore.items.get(storageKeys.entitlement))).toEqual({
    ...OWNED.value,
    lastVerifiedAt: expect.any(String),
  });
});

test("a second action does not reach the store while one is pending", async () => {
  const { purchases, billing } = await createUser({ billing: createFakeBilling() });

  const outcomes = await Promise.all(["buy", "buy", "restore"].map(purchases.performAction));

  expect(outcomes).toEqual(["owned", null, null]);
  expect(billing.calledMethods).toEqual(["buy"]);
});

test("a verification that began before a purchase does not undo it", async () => {
  const answer = createPendingAnswer();
  const billing = createFakeBilling({ verify: answer.promise });
  const { purchases, getCached } = await createUser({ billing });

  const verification = purchases.verifyEntitlement();
  await purchases.performAction("buy");
  answer.resolve(NOT_OWNED);
  await verification;

  expect(getCached().pro).toBe(true);
});

describe.each([
  ["verify", (purchases) => purchases.verifyEntitlement()],
  ["restore", (purchases) => purchases.performAction("restore")],
])("%s", (method, callMethod) => {
  test.each(["offline", "cancelled", "refused"])("keeps cached Pro when %s", async (error) => {
    const billing = createFakeBilling({ [method]: createFailure(error) });
    const { purchases, getCached } = await createUser({ billing, isPro: true });

    expect(await callMethod(purchases)).toBe(error);
    expect(getCached()).toEqual(PRO_ENTITLEMENT);
  });

  test("removes cached Pro when the store answers that it is not owned", async () => {
    const billing = createFakeBilling({ [method]: NOT_OWNED });
    const { purchases, getCached } = await createUser({ billing, isPro: true });

    expect(await callMethod(purchases)).toBe("notOwned");
    expect(getCached()).toMatchObject(NOT_OWNED.value);
  });

  test("treats an exception as a refusal", async () => {
    const billing = { [method]: () => Promise.reject(new Error("Store disconnected")) };
    const { purchases, getCached } = await createUser({ billing, isPro: true });

    expect(await callMethod(purchases)).toBe("refused");
    expect(getCached()).toEqual(PRO_ENTITLEMENT);
    expect(purchases.pendingAction.getState()).toBeNull();
  });
});

test.each(["buy", "restore"])("a build without a store adapter refuses to %s", async (action) => {
  const { purchases, getCached } = await createUser({ billing: unavailableBilling });

  expect(await purchases.performAction(action)).toBe("refused");
  expect(getCached().pro).toBe(false);
});
