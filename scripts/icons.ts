// Renders the PNG icons from assets/mark.svg.
import { chromium } from "@playwright/test";
import { readFileSync } from "node:fs";
import { LIGHT } from "../src/shared/theme/palettes";
import { CHROMIUM } from "./chromium";

const mark = readFileSync("assets/mark.svg", "utf8");
const zoomed = mark.replace("0 0 1024 1024", "142 142 740 740");

const ICONS = [
  { name: "mark", side: 1024, svg: mark, background: "none" },
  { name: "icon", side: 1024, svg: zoomed, background: LIGHT.button },
  // Android keeps only the outline of a notification icon.
  { name: "notification", side: 96, svg: zoomed.replace("#FFFFFF", "none").replace(/#\w{6}/g, "#FFF") },
];

async function main() {
  const browser = await chromium.launch(CHROMIUM);
  for (const { name, side, svg, background = "none" } of ICONS) {
    const page = await browser.newPage({ viewport: { width: side, height: side } });
    await page.setContent(
      `<style>*{margin:0}svg{display:block;width:100vw;height:100vh;background:${background}}</style>${svg}`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
