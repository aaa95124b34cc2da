import { getContent } from "@/content/bundled-content";
import { type CourseItem, listCourseItems } from "./course";

let courseItems: CourseItem[] | undefined;

export function getCourseItems(): CourseItem[] {
  courseItems ??= listCourseItems(getContent());
  return courseItems;
}

export function getCategoryItems(categoryId: string): CourseItem[] {
  return getCourseItems().filter((item) => item.categoryId === categoryId);
}

export function findCourseItem(itemId: string): CourseItem | undefined {
  return getCourseItems().find((item) => item.id === itemId);
}
