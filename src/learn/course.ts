import type { Category, Challenge, Content, Lesson } from "@/content/content-types";
import { searchContent } from "@/content/search-content";
import { getCompletedIds, type Progress } from "./progress";

interface ItemPosition {
  category: Category;
  /** Starts at 1 and counts the category's items of the same type. */
  number: number;
  siblingCount: number;
}

export type LessonItem = Lesson & ItemPosition & { type: "lesson" };
export type ChallengeItem = Challenge & ItemPosition & { type: "challenge" };
export type CourseItem = LessonItem | ChallengeItem;

/** Every item in study order: each category's lessons, then its challenges. */
export function listCourseItems({ categories, lessons, challenges }: Content): CourseItem[] {
  return categories.flatMap((category) => {
    function selectItems<Item extends { categoryId: string }>(
      items: Item[],
    ): (Item & ItemPosition)[] {
      const siblings = items.filter((item) => item.categoryId === category.id);
      const siblingCount = siblings.length;
      return siblings.map((item, index) => ({
        ...item,
        category,
        number: index + 1,
        siblingCount,
      }));
    }
    return [
      ...selectItems(lessons).map((lesson): CourseItem => ({ ...lesson, type: "lesson" })),
      ...selectItems(challenges).map((item): CourseItem => ({ ...item, type: "challenge" })),
    ];
  });
}

export function findNextItem(items: CourseItem[], itemId: string): CourseItem | undefined {
  return items[items.findIndex((item) => item.id === itemId) + 1];
}

export interface Completion {
  completedCount: number;
  itemCount: number;
}

export function countCompletion(items: CourseItem[], completedIds: Set<string>): Completion {
  const completedCount = items.filter((item) => completedIds.has(item.id)).length;
  return { completedCount, itemCount: items.length };
}

export type Continuation = { kind: "start" | "continue"; item: CourseItem } | { kind: "complete" };

/**
 * Chooses the item that the learner used last, since a lesson counts as viewed before it has been
 * read to the end. After a solved challenge it chooses the next incomplete item.
 */
export function findContinuation(items: CourseItem[], progress: Progress): Continuation {
  const completedIds = getCompletedIds(progress);
  const firstIncompleteItem = items.find((item) => !completedIds.has(item.id));
  if (firstIncompleteItem === undefined) {
    return { kind: "complete" };
  }
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const [latestItem] = progress
    .map((entry) => ({ itemId: entry.itemId, time: Date.parse(entry.updatedAt) }))
    .sort((left, right) => right.time - left.time)
    .flatMap(({ itemId }) => itemsById.get(itemId) ?? []);
  if (latestItem === undefined) {
    return { kind: "start", item: firstIncompleteItem };
  }
  const laterItems = items.slice(items.indexOf(latestItem));
  if (latestItem.type === "lesson" && laterItems.length > 1) {
    return { kind: "continue", item: latestItem };
  }
  const item = laterItems.find(({ id }) => !completedIds.has(id)) ?? firstIncompleteItem;
  return { kind: "continue", item };
}

export function searchCourse(items: CourseItem[], query: string): CourseItem[] {
  return searchContent(items, query, (item) => [
    item.title,
    item.type === "lesson" ? item.keywords.join(" ") : "",
    item.category.title,
    item.type === "lesson" ? item.category.topic : "",
  ]);
}
