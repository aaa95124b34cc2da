// Behaviour that the browser preview cannot show: keyboards, scroll anchors and screen readers.
import { fireEvent, screen } from "@testing-library/react-native";
import { openEditor } from "./editor/open-editor";
import { AccessibilityInfo, ScrollView } from "react-native";
import { fonts, spacing } from "@/styles/tokens";
import { createFakeServices } from "@test/fakes/services";
import { pressButton } from "@test/press-button";
import { advanceTime, renderApp } from "@test/render-app";
import { runProject } from "@test/run-project";
import { createPrintStep, GREETING_SCRIPT, DONE } from "@test/run-scripts";
import { setKeyboardHeight } from "@test/set-keyboard-height";

const KEYBOARD_HEIGHT = 300;

const LONG_OUTPUT_SCRIPT = [createPrintStep("line\n".repeat(2000)), DONE];

beforeEach(() => void jest.clearAllMocks());

function getAnchorIndex() {
  return screen.getByLabelText("Output").props.maintainVisibleContentPosition.minIndexForVisible;
}

describe("the keyboard", () => {
  test("a naming sheet clears a keyboard that was already open", async () => {
    setKeyboardHeight(KEYBOARD_HEIGHT);
    await openEditor();

    await pressButton("Add file");

    expect(screen.getByTestId("sheet-content")).toHaveStyle({
      paddingBottom: KEYBOARD_HEIGHT + spacing[16],
    });
  });

  test("a program's input field takes focus when it joins the window", async () => {
    await runProject(GREETING_SCRIPT);

    expect(screen.getByLabelText("Program input")).toHaveProp("autoFocus", true);
  });

  test("output that grows in a challenge scrolls the focused field into view", async () => {
    const services = createFakeServices();
    services.runner.setScript(GREETING_SCRIPT);
    await renderApp(services, "/challenge/count-the-vowels");
    await pressButton("Run");
    const scrollView = screen.UNSAFE_getAllByType(ScrollView).at(-1);
    scrollView.instance.assureFocusedInputVisible = jest.fn();
    setKeyboardHeight(KEYBOARD_HEIGHT);

    fireEvent(scrollView, "contentSizeChange", 390, 900);

    expect(scrollView.instance.assureFocusedInputVisible).toHaveBeenCalledTimes(1);
  });
});

describe("the Console", () => {
  test("anchors to the fixed child while it follows the end", async () => {
    await runProject(LONG_OUTPUT_SCRIPT);

    expect(getAnchorIndex()).toBe(0);
  });

  test("anchors to the output after a jump away from the end", async () => {
    await runProject(LONG_OUTPUT_SCRIPT);

    await pressButton("Jump to top");

    expect(getAnchorIndex()).toBe(1);
  });

  test("follows the end again for a new run", async () => {
    await runProject(LONG_OUTPUT_SCRIPT);
    await pressButton("Jump to top");

    await pressButton("Run");

    expect(getAnchorIndex()).toBe(0);
  });

  test("draws bold output in the bold code font", async () => {
    await runProject([createPrintStep("plain \u001B[1mbold\u001B[0m\n"), DONE]);

    expect(screen.getByText("bold")).toHaveStyle({ fontFamily: fonts.codeBold });
  });
});

describe("a screen reader", () => {
  test("announces the end of a run", async () => {
    await runProject(GREETING_SCRIPT);

    await pressButton("Send");
    await advanceTime(100);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Finished · 0.01 s",
    );
  });

  test("announces why a name is refused", async () => {
    await renderApp();
    await pressButton("New project");

    await pressButton("Create");

    const [[message]] = AccessibilityInfo.announceForAccessibility.mock.calls;
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
