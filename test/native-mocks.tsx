// Replaces libraries whose native code does not exist under Jest. The app's own modules are real.
import "@/styles/configure-unistyles";
import { setKeyboardHeight } from "./set-keyboard-height";
import { hideToast } from "@/components/ui/toast-store";
import { sheetStore } from "@/components/ui/sheet-store";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
// expo-router's testing library installs this mock again, so the missing hook is added to it.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

beforeEach(() => {
  hideToast();
  setKeyboardHeight(0);
  sheetStore.setState(sheetStore.getInitialState());
});
