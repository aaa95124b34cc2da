import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { Button } from "./button";
import { EmptyState } from "./empty-state";

export function NoMatches({ onClear }: { onClear: () => void }): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      tint="blue"
      title="No matches"
      message="Try other words, or clear the filter to see everything."
    >
      <Button label="Clear filter" onPress={onClear} />
    </EmptyState>
  );
}
