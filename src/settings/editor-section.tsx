import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CodeView } from "@/code-view/code-view";
import { IconButton } from "@/components/ui/icon-button";
import { LiveText } from "@/components/ui/live-text";
import { Text } from "@/components/ui/text";
import {
  getPreferences,
  MAX_FONT_SIZE,
  MIN_FONT_SIZE,
  type Preferences,
  usePreferences,
} from "@/preferences/preferences-store";
import { useServices } from "@/services/services-context";
import { CODE_LINE_HEIGHT_RATIO, spacing } from "@/styles/tokens";
import { SettingsRow, SwitchRow } from "./settings-rows";
import { SettingsSection } from "./settings-section";

type TabWidth = Preferences["tabWidth"];

const TAB_WIDTHS: TabWidth[] = [2, 4];

export function EditorSection(): ReactNode {
  const preferences = getPreferences(useServices());
  const { fontSize, tabWidth, clearOnRun } = usePreferences();

  function updatePreferences(changes: Partial<Preferences>): void {
    preferences.update((current) => ({ ...current, ...changes }));
  }

  return (
    <SettingsSection title="Editor">
      <View style={styles.preview}>
        <CodeView
          code={`for n in range(3):\n${" ".repeat(tabWidth)}print(n)`}
          fontSize={fontSize}
        />
      </View>
      <SettingsRow title="Font size">
        <FontSizeStepper
          fontSize={fontSize}
          onChange={(value) => updatePreferences({ fontSize: value })}
        />
      </SettingsRow>
      <SettingsRow title="Tab width">
        <TabWidthPicker
          tabWidth={tabWidth}
          onChange={(value) => updatePreferences({ tabWidth: value })}
        />
      </SettingsRow>
      <SwitchRow
        title="Clear console on run"
        isOn={clearOnRun}
        onChange={(isOn) => updatePreferences({ clearOnRun: isOn })}
      />
    </SettingsSection>
  );
}

interface FontSizeStepperProps {
  fontSize: number;
  onChange: (fontSize: number) => void;
}

function FontSizeStepper({ fontSize, onChange }: FontSizeStepperProps): ReactNode {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label="Decrease font size"
        isDisabled={fontSize <= MIN_FONT_SIZE}
        onPress={() => onChange(fontSize - 1)}
      />
      <LiveText variant="label" style={styles.stepperValue}>
        {String(fontSize)}
      </LiveText>
      <IconButton
        icon={Plus}
        label="Increase font size"
        isDisabled={fontSize >= MAX_FONT_SIZE}
        onPress={() => onChange(fontSize + 1)}
      />
    </View>
  );
}

interface TabWidthPickerProps {
  tabWidth: TabWidth;
  onChange: (tabWidth: TabWidth) => void;
}

function TabWidthPicker({ tabWidth, onChange }: TabWidthPickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Tab width" style={styles.segments}>
      <View style={styles.segmentTrack} />
      {TAB_WIDTHS.map((width) => (
        <Pressable
          key={width}
          role="radio"
          aria-label={`${width} spaces`}
          aria-checked={width === tabWidth}
          onPress={() => onChange(width)}
          style={({ pressed }) => [styles.segment, pressed && styles.pressed]}
        >
          <View style={[styles.segmentFace, width === tabWidth && styles.selectedFace]}>
            <Text variant="label" tone={width === tabWidth ? "default" : "muted"}>
              {width}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, radii, sizes }) => ({
  // Fits the largest font, so that the stepper does not move under a finger.
  preview: {
    minHeight: 2 * MAX_FONT_SIZE * CODE_LINE_HEIGHT_RATIO + 2 * spacing[12],
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: colors.sunken,
  },
  stepper: { flexDirection: "row", alignItems: "center", marginRight: -spacing[12] },
  stepperValue: { minWidth: spacing[24], textAlign: "center", fontVariant: ["tabular-nums"] },
  segments: { flexDirection: "row", paddingHorizontal: spacing[2] },
  segmentTrack: {
    position: "absolute",
    top: spacing[4],
    right: 0,
    bottom: spacing[4],
    left: 0,
    borderRadius: radii.card,
    backgroundColor: colors.sunken,
  },
  segment: { width: sizes.touchTarget, minHeight: sizes.touchTarget, paddingVertical: spacing[6] },
  segmentFace: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.key,
  },
  selectedFace: { backgroundColor: colors.secondary },
  pressed: { opacity: 0.7 },
}));
