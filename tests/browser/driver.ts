import type { Page } from "@playwright/test";
import { TOUR } from "../support/tour";

export const PHONE = { viewport: { width: 390, height: 844 }, timezoneId: "Europe/Bucharest", locale: "en-GB" };
const STORAGE_PREFIX = "pregnancy-guide-dads:";
export const NOW = new Date("2027-01-06T10:00:00+02:00");

/** Screens that are covered or in another tab stay in the document, so only what is on show counts. */
export const shown = (page: Page, id: string) => page.locator(`[data-testid="${id}"]:not([aria-hidden="true"] *)`);

export async function tap(page: Page, ...ids: string[]) {
  for (const id of ids) await shown(page, id).first().click();
}

/** Puts `records` into storage before the first load, and not again on a reload. */
export const seed = (page: Page, records: Record<string, string>) =>
  page.addInitScript(
    (entries) => {
      if (sessionStorage.getItem("seeded")) return;
      sessionStorage.setItem("seeded", "yes");
      for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    Object.entries(records).map(([key, value]) => [STORAGE_PREFIX + key, value]),
  );

export async function tour(page: Page, visit: (name: string) => Promise<unknown>) {
  for (const [name, taps, landmark] of TOUR) {
    await tap(page, ...taps);
    await shown(page, landmark).first().waitFor();
    await visit(name);
  }
}
