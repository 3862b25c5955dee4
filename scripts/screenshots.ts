// Takes the README's pictures from the web build.
import { chromium } from "@playwright/test";
import { NOW, PHONE, seed, shown, tap } from "../tests/browser/driver";
import { inDays, settingsFor } from "../tests/support/sampleData";
import { CHROMIUM } from "./chromium";
import { serve } from "./serve";

const SHOTS = [
  { name: "week", dueIn: 151, taps: [] },
  { name: "action", dueIn: 151, taps: [], scrollTo: "week-partner" },
  { name: "checklist", dueIn: 151, taps: ["tab-checklist", "task-check"] },
  { name: "romanian-dark", dueIn: 81, taps: [], locale: "ro", colorScheme: "dark" as const },
];

async function main() {
  const site = await serve("dist");
  const browser = await chromium.launch(CHROMIUM);
  for (const { name, dueIn, taps, scrollTo, locale = "en", colorScheme } of SHOTS) {
    const page = await browser.newPage({ ...PHONE, colorScheme, deviceScaleFactor: 1.5 });
    await page.clock.setFixedTime(NOW);
    await seed(page, settingsFor(inDays(dueIn), { locale }));
    await page.goto(site.url);
    await shown(page, "week-number").waitFor();
    await tap(page, ...taps);
    if (scrollTo) await shown(page, scrollTo).evaluate((card) => card.scrollIntoView());
    await page.waitForTimeout(500);
    await page.screenshot({ path: `docs/pictures/${name}.png` });
  }
  await browser.close();
  site.close();
}

void main();
