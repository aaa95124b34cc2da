import { BackHandler } from "react-native";

/** Makes Android's Back call `onPress` instead of navigating. Returns the unsubscribe function. */
export function interceptBackButton(onPress: () => void): () => void {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
}
