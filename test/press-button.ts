import { fireEvent, screen } from "@testing-library/react-native";
import { advanceTime } from "./render-app";

export async function pressControl(
  role: "button" | "radio" | "switch" | "tab",
  name: string | RegExp,
) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}
