import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { CategoryScreen } from "@/learn/category-screen";

export default function CategoryRoute(): ReactNode {
  const { categoryId } = useLocalSearchParams<{ categoryId: string }>();
  return <CategoryScreen categoryId={categoryId} />;
}
