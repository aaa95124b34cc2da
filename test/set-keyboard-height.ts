import { KeyboardController, useKeyboardState } from "react-native-keyboard-controller";

/** Call before the render that should see it. A height of 0, as each test starts with, is closed. */
export function setKeyboardHeight(height: number) {
  const state = { ...KeyboardController.state(), isVisible: height > 0, height };
  jest.mocked(useKeyboardState).mockImplementation((select) => select?.(state) ?? state);
  jest.mocked(KeyboardController.isVisible).mockReturnValue(state.isVisible);
}
