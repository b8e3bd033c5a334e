interface Throttle {
  /** Runs the callback now or, if it ran within the interval, once when the interval ends. */
  run(): void;
  cancel(): void;
}

export function createThrottle(callback: () => void, intervalMs: number): Throttle {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasDeferredCall = false;

  function run(): void {
    hasDeferredCall = timer !== undefined;
    if (hasDeferredCall) {
      return;
    }
    timer = setTimeout(() => {
      timer = undefined;
      if (hasDeferredCall) {
        run();
      }
    }, intervalMs);
    callback();
  }

  return { run, cancel: () => clearTimeout(timer) };
}
