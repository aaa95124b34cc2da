import { z } from "zod";
import { useStore } from "zustand";
import { memoizeByServices } from "@/services/memoize-by-services";
import { useServices } from "@/services/services-context";
import { storageKeys } from "@/storage/keys";
import { getStorage } from "@/storage/storage";
import { createStoredValue } from "@/storage/stored-value";

export const MIN_FONT_SIZE = 12;
export const MAX_FONT_SIZE = 22;

// Each field has a default, so that a record saved before a field existed stays valid.
const preferencesSchema = z.object({
  fontSize: z.int().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE).default(14),
  tabWidth: z.literal([2, 4]).default(4),
  clearOnRun: z.boolean().default(true),
  analyticsConsent: z.boolean().default(false),
  wrapsLines: z.boolean().default(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const getPreferences = memoizeByServices((services) =>
  createStoredValue({
    storage: getStorage(services),
    key: storageKeys.settings,
    schema: preferencesSchema,
    defaultValue: preferencesSchema.parse({}),
  }),
);

export function usePreferences(): Preferences {
  return useStore(getPreferences(useServices()).store);
}
