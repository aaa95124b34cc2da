import type { BillingError, BillingResult, Purchase } from "@/pro/billing";

export const OWNED: BillingResult<Purchase> = {
  ok: true,
  value: { pro: true, productId: "pynook_pro", purchasedAt: "2026-03-01T10:00:00.000Z" },
};

export const NOT_OWNED: BillingResult<Purchase> = {
  ok: true,
  value: { pro: false, productId: null, purchasedAt: null },
};

export function createFailure(error: BillingError): BillingResult<never> {
  return { ok: false, error };
}

type Answer<Value> = BillingResult<Value> | Promise<BillingResult<Value>>;

interface Answers {
  getProduct: Answer<string>;
  buy: Answer<Purchase>;
  restore: Answer<Purchase>;
  verify: Answer<Purchase>;
}

/** Each method resolves with its entry of `answers`. `verify` is offline, which changes nothing. */
export function createFakeBilling(overrides: Partial<Answers> = {}) {
  const answers: Answers = {
    getProduct: { ok: true, value: "$4.99" },
    buy: OWNED,
    restore: NOT_OWNED,
    verify: createFailure("offline"),
    ...overrides,
  };
  const calledMethods: string[] = [];

  function createMethod<Method extends keyof Answers>(method: Method) {
    return async () => {
      calledMethods.push(method);
      return await answers[method];
    };
  }

  return {
    answers,
    calledMethods,
    getProduct: createMethod("getProduct"),
    buy: createMethod("buy"),
    restore: createMethod("restore"),
    verify: createMethod("verify"),
  };
}

/** An answer that the store gives when the test calls `resolve`. */
export function createPendingAnswer<Value>() {
  let resolve!: (result: BillingResult<Value>) => void;
  const promise = new Promise<BillingResult<Value>>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
