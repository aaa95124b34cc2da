import { useEffect, useState } from "react";
import { useServices } from "@/services/services-context";
import type { BillingResult } from "./billing";
import { getPurchases } from "./purchases";

interface Price {
  /** Null while the price is loading. */
  result: BillingResult<string> | null;
  reload: () => void;
}

export function usePrice(): Price {
  const purchases = getPurchases(useServices());
  const [result, setResult] = useState<BillingResult<string> | null>(null);
  const isLoading = result === null;

  useEffect(() => {
    if (isLoading) {
      void purchases.getPrice().then(setResult);
    }
  }, [purchases, isLoading]);

  return { result, reload: () => setResult(null) };
}
