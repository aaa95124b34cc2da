import mitt from "mitt";
import type { PythonRunner, RunnerEvents } from "./python-runner";

export interface RunnerEmitter {
  emit: <Name extends keyof RunnerEvents>(eventName: Name, payload: RunnerEvents[Name]) => void;
  subscribe: PythonRunner["subscribe"];
}

export function createRunnerEmitter(): RunnerEmitter {
  // mitt's constraint needs an index signature, which a mapped type has and an interface lacks.
  const emitter = mitt<{ [Name in keyof RunnerEvents]: RunnerEvents[Name] }>();
  return {
    emit: (eventName, payload) => emitter.emit(eventName, payload),
    subscribe(eventName, listener) {
      emitter.on(eventName, listener);
      return () => emitter.off(eventName, listener);
    },
  };
}
