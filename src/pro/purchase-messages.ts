import type { Toast } from "@/components/ui/toast-store";
import type { PurchaseAction, PurchaseOutcome } from "./purchases";

export const OFFLINE_MESSAGE = "You're offline — try again when connected.";

const OFFLINE: Toast = { message: OFFLINE_MESSAGE, tone: "error" };

export const PURCHASE_MESSAGES: Record<PurchaseAction, Record<PurchaseOutcome, Toast>> = {
  buy: {
    owned: { message: "Pro is unlocked. Thank you!", tone: "success" },
    notOwned: {
      message: "The store hasn't confirmed your purchase yet. Tap Restore purchases once it has.",
      tone: "info",
    },
    cancelled: { message: "Purchase cancelled. You haven't been charged.", tone: "info" },
    offline: OFFLINE,
    refused: {
      message: "The store couldn't complete the purchase. Try again later.",
      tone: "error",
    },
  },
  restore: {
    owned: { message: "Pro is restored.", tone: "success" },
    notOwned: {
      message: "Nothing to restore. Check that you're using the store account that bought Pro.",
      tone: "info",
    },
    cancelled: { message: "Restore cancelled.", tone: "info" },
    offline: OFFLINE,
    refused: { message: "The store couldn't restore purchases. Try again later.", tone: "error" },
  },
};
