export const LOAD_FAILED_LINE = "Python could not start. Your code is safe. Run it again to retry.";

export const PAGE_TERMINATED_LINE =
  "Your phone closed Python, probably to free memory. Your code is safe. Run it again.";

export const CRASHED_LINE = "Python stopped unexpectedly. Your code is safe. Run it again.";

export const REPLAY_DIVERGED_LINE =
  "Python could not carry on after your answer. Your code is safe. Run it again.";
