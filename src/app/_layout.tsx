import { RootStack } from "@/shell/root-stack";

// A deep link opens above the tabs, so that Back leads to the Workspace.
export const unstable_settings = { anchor: "(tabs)" };

export default RootStack;
