import type { ScriptStep } from "./fakes/runner";
import { createFakeServices } from "./fakes/services";
import { pressButton } from "./press-button";
import { saveProjects, toFiles } from "./project-fixtures";
import { advanceTime, renderApp } from "./render-app";

/** Longer than the interval at which a session publishes its output. */
const OUTPUT_DELAY_MS = 100;

/** Presses Run, and waits until the Console shows the output. */
export async function pressRun() {
  await pressButton("Run");
  await advanceTime(OUTPUT_DELAY_MS);
}

/** Saves a project whose main.py is `code`, and returns services whose runs play `script`. */
export async function prepareProject(script: ScriptStep[], code = "") {
  const { keyValueStore, projectIds } = await saveProjects([
    { name: "Hello", files: toFiles({ "main.py": code }) },
  ]);
  const services = createFakeServices({ keyValueStore });
  services.runner.setScript(script);
  return { services, projectId: projectIds[0] };
}

/** Starts the app at the Editor of a new project, and runs it. */
export async function runProject(script: ScriptStep[], code = "") {
  const { services, projectId } = await prepareProject(script, code);
  await renderApp(services, `/project/${projectId}`);
  await pressRun();
  return { services, projectId };
}
