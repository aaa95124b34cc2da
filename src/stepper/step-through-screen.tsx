import Footprints from "lucide-react-native/icons/footprints";
import { type ReactNode, useEffect } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { navigateBack } from "@/components/ui/navigate-back";
import { Screen } from "@/components/ui/screen";
import { useServices } from "@/services/services-context";
import { RecordingView } from "./recording-view";
import { getStepThroughStore } from "./step-through-store";
import { TraceView } from "./trace-view";

export function StepThroughScreen(): ReactNode {
  const stepThrough = getStepThroughStore(useServices());
  const state = useStore(stepThrough.store);
  useEffect(() => () => stepThrough.close(), [stepThrough]);

  if (state.phase === "closed") {
    return (
      <Screen>
        <Header title="Step through" />
        <EmptyState
          icon={Footprints}
          title="Nothing to step through"
          message="Open a project or a lesson and choose Step through to watch it run line by line."
        >
          <Button label="Find a program" variant="primary" onPress={navigateBack} />
        </EmptyState>
      </Screen>
    );
  }
  const { program } = state;
  function recordAgain(): void {
    stepThrough.record(program);
  }
  if (state.phase === "stepping") {
    return <TraceView program={program} trace={state.trace} onRecordAgain={recordAgain} />;
  }
  const isRecording = state.phase === "recording";
  return <RecordingView program={program} isRecording={isRecording} onRecordAgain={recordAgain} />;
}
