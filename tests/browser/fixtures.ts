import { test as base, expect } from "@playwright/test";
import { serve } from "../../scripts/serve";
import { inDays, settingsFor, storedAppointment, storedEntry } from "../support/sampleData";
import { NOW, seed, shown, tap } from "./driver";

/** Gives each test `open(records)`, and fails it on any uncaught error or console error. */
export const test = base.extend({
  site: [
    async ({ browserName: _ }, provide) => {
      const server = await serve("dist");
      await provide(server.url);
      server.close();
    },
    { scope: "worker" },
  ],
  async open({ page, site }, provide) {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    await provide(async (records = {}) => {
      await page.clock.install({ time: NOW });
      await seed(page, records);
      await page.goto(site);
      await page.getByRole("heading").first().waitFor();
      await page.evaluate(() => document.fonts.ready);
    });
    expect(errors).toEqual([]);
  },
});

/** Week 20, with what the tour needs. */
export const livedIn = (settings = {}) => ({
  ...settingsFor(inDays(140), settings),
  ...storedEntry("a", 12, "Told my parents."),
  ...storedAppointment("v"),
});

export async function onboard(page, dueDate) {
  await shown(page, "dating-date").fill(dueDate);
  await tap(page, "dating-save");
}

export async function writeNote(page, text) {
  await tap(page, "tab-journal", "journal-new");
  await shown(page, "journal-text").fill(text);
  await tap(page, "journal-save");
  await expect(shown(page, "journal-export")).toBeVisible();
}

/** Moves the clock on, as if the phone had been put away. */
export async function daysPass(page, days) {
  for (let day = 0; day < days; day++) await page.clock.fastForward("24:00:00");
}

export async function exportedJournal(page) {
  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "journal-export")]);
  const chunks = await (await download.createReadStream()).toArray();
  return { name: download.suggestedFilename(), text: Buffer.concat(chunks).toString() };
}
