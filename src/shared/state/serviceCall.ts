import { showToast, type MessageKey } from "@/src/shared/state/notices";

/** Wraps work with a device service: a second tap while it runs does nothing, and a failure shows `failure`. */
export function serviceCall<Args extends unknown[], Result>(
  failure: MessageKey,
  work: (...args: Args) => Promise<Result>,
) {
  let running = false;
  return async (...args: Args): Promise<Result | undefined> => {
    if (running) return undefined;
    running = true;
    try {
      return await work(...args);
    } catch {
      showToast(failure);
      return undefined;
    } finally {
      running = false;
    }
  };
}
