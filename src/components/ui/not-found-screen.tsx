import { router } from "expo-router";
import Compass from "lucide-react-native/icons/compass";
import type { ReactNode } from "react";
import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { Header } from "./header";
import { Screen } from "./screen";

interface NotFoundScreenProps {
  /** What is missing, as in "Project not found". */
  subject?: string;
}

export function NotFoundScreen({ subject = "Page" }: NotFoundScreenProps): ReactNode {
  return (
    <Screen>
      <Header title="Pynook" />
      <EmptyState
        icon={Compass}
        tint="yellow"
        title={`${subject} not found`}
        message="It may have been deleted, or the link is out of date."
      >
        <Button label="Go to Workspace" variant="primary" onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  );
}
