import { rereadData, tidyDevice } from "@/src/shared/state/lifecycle";
import { syncReminder } from "@/src/shared/state/reminder";
import { refreshToday } from "@/src/shared/state/today";
import { useEffect } from "react";
import { AppState, Platform } from "react-native";

const MINUTE_MS = 60_000;
/** Keeps the file and notification modules from loading before the first screen is up. */
const TIDY_DELAY_MS = 1000;

/** Keeps today's date and the weekly reminder true while the app runs. */
export function useAppLifecycle() {
  useEffect(() => {
    if (Platform.OS !== "web") return;
    addEventListener("storage", rereadData);
    return () => removeEventListener("storage", rereadData);
  }, []);

  useEffect(() => {
    let tick: ReturnType<typeof setTimeout>;
    // Looking on every full minute catches midnight, and also a change of clock or zone.
    const watchClock = () => {
      clearTimeout(tick);
      refreshToday();
      tick = setTimeout(watchClock, MINUTE_MS - (Date.now() % MINUTE_MS));
    };
    watchClock();

    const tidy = setTimeout(() => void tidyDevice(), TIDY_DELAY_MS);
    const foreground = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      watchClock();
      // The zone or the permission may have changed meanwhile, and Android re-arms nothing by itself.
      void syncReminder();
    });

    return () => {
      clearTimeout(tick);
      clearTimeout(tidy);
      foreground.remove();
    };
  }, []);
}
