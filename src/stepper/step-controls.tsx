import Slider from "@react-native-community/slider";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Footer } from "@/components/ui/footer";
import { colors, sizes } from "@/styles/tokens";

/** The slider builds an array of its stops in every render, so a longer trace has none. */
const MAX_SLIDER_STOP_COUNT = 1000;

interface StepControlsProps {
  stepIndex: number;
  stepCount: number;
  /** Puts the slider beside the buttons, which saves height in landscape. */
  isOneRow: boolean;
  onChange: (stepIndex: number) => void;
}

export function StepControls({
  stepIndex,
  stepCount,
  isOneRow,
  onChange,
}: StepControlsProps): ReactNode {
  // Writing `value` during a drag would move the thumb back to a position that it has passed.
  const [dragStartIndex, setDragStartIndex] = useState<number | null>(null);
  const lastIndex = stepCount - 1;

  function finishDrag(index: number): void {
    setDragStartIndex(null);
    onChange(Math.round(index));
  }

  return (
    <Footer>
      <View style={isOneRow && styles.oneRow}>
        <View style={isOneRow && styles.half}>
          <Slider
            accessibilityLabel="Step"
            aria-valuemin={1}
            aria-valuemax={stepCount}
            aria-valuenow={stepIndex + 1}
            minimumValue={0}
            maximumValue={lastIndex}
            step={stepCount <= MAX_SLIDER_STOP_COUNT ? 1 : 0}
            value={dragStartIndex ?? stepIndex}
            tapToSeek
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.secondary}
            thumbTintColor={colors.accent}
            onSlidingStart={() => setDragStartIndex(stepIndex)}
            onValueChange={(index) => onChange(Math.round(index))}
            onSlidingComplete={finishDrag}
            style={{ height: sizes.touchTarget }}
          />
        </View>
        <View style={isOneRow && styles.half}>
          <ButtonRow>
            <Button
              label="Back"
              icon={ChevronLeft}
              isDisabled={stepIndex === 0}
              onPress={() => onChange(stepIndex - 1)}
            />
            <Button
              label="Next step"
              variant="primary"
              isDisabled={stepIndex === lastIndex}
              onPress={() => onChange(stepIndex + 1)}
            />
          </ButtonRow>
        </View>
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  oneRow: { flexDirection: "row", alignItems: "center", gap: spacing[16] },
  half: { flex: 1 },
}));
