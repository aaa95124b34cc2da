import { router } from "expo-router";
import { getCourseItems } from "./bundled-course";
import { type CourseItem, findNextItem } from "./course";

function getItemHref(item: CourseItem): string {
  return `/${item.type}/${item.id}`;
}

export function openItem(item: CourseItem): void {
  router.navigate(getItemHref(item));
}

interface NextAction {
  label: string;
  onPress: () => void;
}

/** The next item replaces `item`, so that Back returns to the list however far the learner goes. */
export function getNextAction(item: CourseItem): NextAction {
  const nextItem = findNextItem(getCourseItems(), item.id);
  if (nextItem === undefined) {
    return { label: "Back to Learn", onPress: () => router.dismissTo("/learn") };
  }
  const prefix = nextItem.type === item.type ? "Next" : `Next ${nextItem.type}`;
  return {
    label: `${prefix}: ${nextItem.title}`,
    onPress: () => router.replace(getItemHref(nextItem)),
  };
}
