import { expect } from "@playwright/test";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { serve } from "../../scripts/serve";
import { shown, tap } from "./driver";
import { daysPass, exportedJournal, livedIn, test, writeNote } from "./fixtures";

const WORDS = {
  en: { week: "Week", joined: "8 weeks 5 days", moved: "12 weeks 5 days becomes 12 weeks 1 day", late: "3 days past" },
  ro: {
    week: "Săptămâna",
    joined: "8 săptămâni și 5 zile",
    moved: "În loc de 12 săptămâni și 5 zile, va avea 12 săptămâni și 1 zi",
    late: "3 zile peste termen",
  },
};

for (const [locale, words] of Object.entries(WORDS)) {
  test(`a whole pregnancy, in ${locale}`, async ({ page, open }) => {
    await open();
    await tap(page, `language-${locale}`, "dating-method-scan");
    await shown(page, "dating-date").fill("2026-12-28");
    await shown(page, "dating-weeks").fill("7");
    await shown(page, "dating-days").fill("3");
    await tap(page, "dating-save");
    await expect(shown(page, "week-age")).toHaveText(words.joined);
    await tap(page, "week-done", "tab-checklist", "task-check");
    await writeNote(page, "Eight");

    await daysPass(page, 28);
    await tap(page, "tab-more", "more-settings");
    await shown(page, "dating-date").fill("2027-08-17");
    await expect(shown(page, "dating-preview")).toContainText(words.moved);
    await tap(page, "dating-save", "tab-week");
    await expect(shown(page, "week-milestone")).toBeVisible();

    await daysPass(page, 198);
    await expect(shown(page, "week-countdown")).toHaveText(words.late);
    await expect(shown(page, "week-overdue")).toBeVisible();
    await writeNote(page, "Forty");
    expect((await exportedJournal(page)).text).toMatch(
      new RegExp(`^${words.week} 8\n.*Eight\n\n${words.week} 40\n.*Forty`, "s"),
    );

    await tap(page, "tab-week", "week-changed", "changed-born");
    await expect(shown(page, "week-countdown")).toHaveCount(0);
    await tap(page, "tab-more", "more-settings", "settings-delete", "confirm-yes");
    expect(await page.evaluate(() => localStorage.length)).toBe(0);
  });
}

test("calendar and reminder say that they need the phone app", async ({ page, open }) => {
  await open(livedIn());
  await tap(page, "tab-checklist", "task-open", "task-calendar");
  await expect(shown(page, "toast")).toContainText("needs the phone app");
  await tap(page, "tab-more", "more-settings", "reminder-toggle");
  await expect(shown(page, "reminder-hint")).toContainText("needs the phone app");
  await expect(shown(page, "reminder-toggle")).not.toBeChecked();
});

test("typing in the middle of a note keeps its place, and survives a reload", async ({ page, open }) => {
  await open(livedIn());
  await tap(page, "tab-checklist", "task-open", "task-note");
  await page.keyboard.type("ad");
  await page.keyboard.press("ArrowLeft");
  await page.keyboard.type("bc");
  await page.reload();
  await tap(page, "tab-checklist", "task-open");
  await expect(shown(page, "task-note")).toHaveValue("abcd");
});

test("a second tab does not write over the first", async ({ page, context, site, open }) => {
  await open(livedIn());
  await tap(page, "tab-checklist", "task-open");
  const other = await context.newPage();
  await other.goto(site);
  await tap(other, "tab-checklist", "task-open");
  await shown(other, "task-note").fill("From the other tab");
  await expect(shown(page, "task-note")).toHaveValue("From the other tab");
  await tap(page, "task-done");
  await expect(shown(other, "task-done")).toBeChecked();
  await expect(shown(other, "task-note")).toHaveValue("From the other tab");
});

test("the build runs from a subfolder of another server", async ({ page }) => {
  const root = mkdtempSync(join(tmpdir(), "site-"));
  cpSync("dist", join(root, "guide"), { recursive: true });
  const server = await serve(root);
  const missing = [];
  page.on("response", (response) => response.ok() || missing.push(response.url()));
  await page.goto(`${server.url}guide/`, { waitUntil: "networkidle" });
  await expect(shown(page, "dating-save")).toBeVisible();
  expect(missing).toEqual([]);
  server.close();
  rmSync(root, { recursive: true });
});
