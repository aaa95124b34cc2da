import { router } from "expo-router";
import { requestRunner } from "@/console/start-run";
import type { Services } from "@/services/services";
import { getStepThroughStore, type StepThroughProgram } from "./step-through-store";

/** Records `program` and opens the Step through screen, asking first if another run is active. */
export async function openStepThrough(
  services: Services,
  program: StepThroughProgram,
): Promise<void> {
  if (await requestRunner(services)) {
    getStepThroughStore(services).record(program);
    router.navigate("/step-through");
  }
}
