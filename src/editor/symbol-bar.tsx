import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CodeText } from "@/components/ui/code-text";
import { Icon } from "@/components/ui/icon";
import { useIsLandscape } from "@/components/ui/use-is-landscape";
import { colors, fontSizes } from "@/styles/tokens";
import type { EditorInput } from "./editor-session";
import { arrangeKeys, FIRST_PAGE_KEYS, SECOND_PAGE_KEYS, type SymbolKey } from "./symbol-keys";

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 60;

interface SymbolBarProps {
  onInput: (input: EditorInput) => void;
  onFind: () => void;
}

export function SymbolBar({ onInput, onFind }: SymbolBarProps): ReactNode {
  const [isSecondPage, setIsSecondPage] = useState(false);
  const keys = isSecondPage ? SECOND_PAGE_KEYS : FIRST_PAGE_KEYS;
  const rows = arrangeKeys(keys, useIsLandscape() ? 1 : 2);

  function pressKey({ action }: SymbolKey): void {
    if (action.type === "switchPage") {
      setIsSecondPage(!isSecondPage);
      onInput({ type: "command", command: "focus" });
    } else if (action.type === "find") {
      onFind();
    } else {
      onInput(action);
    }
  }

  return (
    <View role="toolbar" aria-label="Symbols" style={styles.bar}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((symbolKey) => (
            <KeyButton
              key={symbolKey.label}
              symbolKey={symbolKey}
              isActive={isSecondPage && symbolKey.action.type === "switchPage"}
              onPress={() => pressKey(symbolKey)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

interface KeyButtonProps {
  symbolKey: SymbolKey;
  isActive: boolean;
  onPress: () => void;
}

function KeyButton({ symbolKey, isActive, onPress }: KeyButtonProps): ReactNode {
  const { label, face, repeatsWhenHeld = false } = symbolKey;
  const [isHeld, setIsHeld] = useState(false);
  const repeatPress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    repeatPress();
    const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  // The press target includes the gap around the key, so no tap falls between two keys.
  return (
    <Pressable
      role="button"
      aria-label={label}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onPress()}
      onLongPress={repeatsWhenHeld ? () => setIsHeld(true) : undefined}
      onPressOut={() => setIsHeld(false)}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.key, isActive && styles.activeKey, pressed && styles.pressedKey]}>
          {typeof face === "string" ? (
            <CodeText
              fontSize={face.length > 1 ? fontSizes.meta : fontSizes.header}
              maxFontSizeMultiplier={face.length > 1 ? 1 : 1.3}
            >
              {face}
            </CodeText>
          ) : (
            <Icon icon={face} size={18} color={isActive ? colors.accent : colors.muted} />
          )}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create(({ radii, sizes, spacing, tintSurfaces }) => ({
  bar: { padding: spacing[4], borderTopWidth: 1, borderTopColor: colors.border },
  row: { flexDirection: "row" },
  target: { flex: 1, height: sizes.touchTarget, padding: spacing[2] },
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.key,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  activeKey: { backgroundColor: tintSurfaces.green },
  pressedKey: { backgroundColor: colors.secondary },
}));
