import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useEffect, useRef } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import Animated, { Easing, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { colors, radii, sizes, spacing } from "@/styles/tokens";
import { DoubleTapGuard } from "./double-tap-guard";
import { IconButton } from "./icon-button";
import { interceptBackButton } from "./intercept-back-button";
import { closeSheet, removeSheet, type SheetRequest, sheetStore } from "./sheet-store";
import { Text } from "./text";
import { useKeyboardHeight } from "./use-keyboard-height";

const ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };
/** A drag starts only vertically. On Android any other drag would cancel a horizontal scroll. */
const DRAG_START_OFFSETS: [number, number] = [-spacing[8], spacing[8]];
const SCRIM_STYLE = { flex: 1, backgroundColor: "rgba(0, 0, 0, 0.55)" };

/** Renders `children`, the app, below the sheet that `openSheet` requested. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const { sheet, sheetId, isOpen } = useStore(sheetStore);
  return (
    <>
      <View aria-hidden={isOpen} collapsable={false} style={styles.app}>
        {children}
      </View>
      {sheet !== null && <Sheet key={sheetId} {...{ sheet, sheetId, isOpen }} />}
      {/* A closing sheet uncovers controls too, such as the keys of the symbol bar. */}
      {sheet !== null && <DoubleTapGuard key={`${sheetId} ${isOpen}`} />}
    </>
  );
}

interface SheetProps {
  sheet: SheetRequest;
  sheetId: number;
  isOpen: boolean;
}

function Sheet({ sheet, sheetId, isOpen }: SheetProps): ReactNode {
  const bottomSheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const animatedIndex = useSharedValue(-1);
  const scrimOpacityStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  const sideMargin = Math.max((width - sizes.maxSheetWidth) / 2, insets.left, insets.right);
  // The library's own avoidance waits for a show event, and Android sends none when the keyboard
  // was open before the sheet.
  const keyboardHeight = useKeyboardHeight();
  const bottomInset = Math.max(insets.bottom, sheet.hasTextField ? keyboardHeight : 0);

  // The sheet moves above the keyboard only for its own field; any other keyboard would cover it.
  // On Android this dismisses only a `TextInput`'s keyboard, so the editor's callers blur it first.
  useEffect(() => {
    if (!sheet.hasTextField || !isOpen) {
      void KeyboardController.dismiss();
    }
  }, [sheet.hasTextField, isOpen]);

  useEffect(() => {
    if (!isOpen) {
      bottomSheetRef.current?.forceClose();
      // A sheet closed before its first layout never reports `onClose`.
      const timer = setTimeout(() => removeSheet(sheetId), ANIMATION.duration);
      return () => clearTimeout(timer);
    }
    return interceptBackButton(closeSheet);
  }, [isOpen, sheetId]);

  return (
    <View
      role="dialog"
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      aria-label={sheet.title}
      onAccessibilityEscape={closeSheet}
      pointerEvents={isOpen ? "auto" : "none"}
      style={styles.overlay}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={closeSheet} style={styles.overlay}>
        <Animated.View style={[SCRIM_STYLE, scrimOpacityStyle]} />
      </Pressable>
      <BottomSheet
        ref={bottomSheetRef}
        // By default the sheet is one accessibility element, which hides its controls on iOS.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        activeOffsetY={DRAG_START_OFFSETS}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        backgroundComponent={SheetBackground}
        containerStyle={{ marginHorizontal: sideMargin }}
        enablePanDownToClose
        handleComponent={SheetHandle}
        onClose={() => removeSheet(sheetId)}
        // Otherwise the sheet extends below the window, and a focused field can scroll that into view.
        overDragResistanceFactor={0}
        topInset={insets.top + spacing[8]}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            testID="sheet-content"
            style={[styles.content, { paddingBottom: bottomInset + spacing[16] }]}
          >
            <View style={styles.titleRow}>
              <Text role="heading" variant="header" numberOfLines={3} style={styles.title}>
                {sheet.title}
              </Text>
              <IconButton icon={X} label="Close" onPress={closeSheet} />
            </View>
            {sheet.content}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function SheetBackground(): ReactNode {
  return <View style={styles.background} />;
}

function SheetHandle(): ReactNode {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  overlay: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
  background: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.page,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: `0 -1px 0 ${colors.outline}`,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: spacing[8],
    marginBottom: spacing[4],
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  content: { paddingHorizontal: spacing[16] },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -spacing[12],
    marginBottom: spacing[4],
  },
  title: { flex: 1, minWidth: 0 },
});
