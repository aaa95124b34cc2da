import { type ComponentProps, type ReactNode, type RefObject, useRef } from "react";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardController,
} from "react-native-keyboard-controller";
import { spacing } from "@/styles/tokens";

export interface PromptScrollViewProps extends Pick<
  ComponentProps<typeof KeyboardAwareScrollView>,
  "children" | "onScroll"
> {
  ref?: RefObject<KeyboardAwareScrollViewRef | null>;
}

/** Keeps the input field of a running program above the keyboard. */
export function PromptScrollView({ ref, ...scrollProps }: PromptScrollViewProps): ReactNode {
  const ownRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollRef = ref ?? ownRef;

  // The library scrolls for a change of focus or text, but not when output moves the field down.
  function revealFocusedInput(): void {
    if (KeyboardController.isVisible()) {
      scrollRef.current?.assureFocusedInputVisible();
    }
  }

  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      ref={scrollRef}
      bottomOffset={spacing[48]}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={revealFocusedInput}
    />
  );
}
