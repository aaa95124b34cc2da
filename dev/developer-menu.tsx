import { registerDevMenuItems } from "expo-dev-client";
import { type ReactNode, useState } from "react";
import { Platform, View } from "react-native";
import { Button } from "@/components/ui/button";
import { type ChipOption, ChipRow } from "@/components/ui/chip-row";
import { openSheet } from "@/components/ui/sheet-store";
import { Text } from "@/components/ui/text";
import { spacing } from "@/styles/tokens";
import type { FakeBilling, FakeBillingConfig } from "./fake-billing";

const TITLE = "Fake store";
const RESULTS = ["success", "offline", "cancelled", "refused"] as const;
const DELAYS_MS = [0, 400, 3000, 15_000];
const METHODS = ["getProduct", "buy", "restore", "verify"] as const;

function toOptions<Value extends string>(values: readonly Value[]): ChipOption<Value>[] {
  return values.map((value) => ({ value, label: value }));
}

function Choice<Value extends string>(props: Parameters<typeof ChipRow<Value>>[0]): ReactNode {
  return (
    <View>
      <Text variant="label">{props.label}</Text>
      <View style={{ marginHorizontal: -spacing[16], marginTop: -spacing[6] }}>
        <ChipRow {...props} />
      </View>
    </View>
  );
}

interface DeveloperMenuProps {
  billing: FakeBilling;
  initialConfig: FakeBillingConfig;
}

function DeveloperMenu({ billing, initialConfig }: DeveloperMenuProps): ReactNode {
  const [config, setConfig] = useState(initialConfig);
  const [shouldThrow, setShouldThrow] = useState(false);
  if (shouldThrow) {
    throw new Error("Render error requested from the developer menu");
  }

  function updateConfig(changes: Partial<FakeBillingConfig>): void {
    setConfig({ ...config, ...changes });
    void billing.updateConfig(changes);
  }

  return (
    <View style={{ gap: spacing[8] }}>
      <Text variant="meta" tone="muted">
        The app learns of a change at its next launch, purchase or restore.
      </Text>
      <Choice
        label="Account owns Pro"
        options={toOptions(["no", "yes"])}
        selectedValue={config.isOwned ? "yes" : "no"}
        onSelect={(value) => updateConfig({ isOwned: value === "yes" })}
      />
      {METHODS.map((method) => (
        <Choice
          key={method}
          label={`${method}()`}
          options={toOptions(RESULTS)}
          selectedValue={config[method]}
          onSelect={(result) => updateConfig({ [method]: result })}
        />
      ))}
      <Choice
        label="Delay (ms)"
        options={toOptions(DELAYS_MS.map(String))}
        selectedValue={String(config.delayMs)}
        onSelect={(value) => updateConfig({ delayMs: Number(value) })}
      />
      <Button label="Throw a render error" onPress={() => setShouldThrow(true)} />
    </View>
  );
}

/**
 * Draws nothing over the app. On a phone the menu is an item of the dev client's own menu; in a
 * browser, Alt+Shift+S or the query parameter `fake-store` opens it.
 */
export function registerDeveloperMenu(billing: FakeBilling): void {
  async function openMenu(): Promise<void> {
    const initialConfig = await billing.readConfig();
    openSheet({ title: TITLE, content: <DeveloperMenu {...{ billing, initialConfig }} /> });
  }

  if (Platform.OS !== "web") {
    void registerDevMenuItems([{ name: TITLE, callback: openMenu, shouldCollapse: true }]);
    return;
  }
  window.addEventListener("keydown", ({ altKey, shiftKey, code }) => {
    if (altKey && shiftKey && code === "KeyS") {
      void openMenu();
    }
  });
  if (new URLSearchParams(window.location.search).has("fake-store")) {
    void openMenu();
  }
}
