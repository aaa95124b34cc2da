/** Frames stop while the app is in the background, and that time is not played. */
const MAX_ELAPSED_MS = 1000;
const SLOW_FRAME_MS = 50;
/** The pause after a slow frame, as a multiple of that frame's duration. */
const PAUSE_RATIO = 2;

/**
 * Calls `playFrame` in each animation frame until the returned function is called. It pauses after
 * a slow frame, so that painting a large drawing leaves time for touches.
 */
export function startFrameLoop(playFrame: (elapsedMs: number) => void): () => void {
  let playTime = performance.now();
  let resumeTime: number | null = playTime;
  let frameId = requestAnimationFrame(handleFrame);

  function handleFrame(): void {
    frameId = requestAnimationFrame(handleFrame);
    const time = performance.now();
    const elapsedMs = Math.min(time - playTime, MAX_ELAPSED_MS);
    resumeTime ??= elapsedMs > SLOW_FRAME_MS ? time + elapsedMs * PAUSE_RATIO : time;
    if (time >= resumeTime) {
      playTime = time;
      resumeTime = null;
      playFrame(elapsedMs);
    }
  }

  return () => cancelAnimationFrame(frameId);
}
