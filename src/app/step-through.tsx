import type { ReactNode } from "react";
import { StepThroughScreen } from "@/stepper/step-through-screen";

export default function StepThroughRoute(): ReactNode {
  return <StepThroughScreen />;
}
