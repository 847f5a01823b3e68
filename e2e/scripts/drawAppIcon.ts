import { chromium } from "@playwright/test";
import { launchOptions } from "../support/chromium";
import { fromRoot } from "../support/paths";

const NIGHT = "#0e0e13";

/** A hex tile that is also a die: three faces, with one, two and three pips. */
const DIE = `
  <g stroke="${NIGHT}" stroke-width="2.4" stroke-linejoin="round">
    <path d="M50 14 81 32 50 50 19 32Z" fill="#8ff5ff"/>
    <path d="M19 32 50 50V86L19 68Z" fill="#d674ff"/>
    <path d="M81 32 50 50V86L81 68Z" fill="#00c4d4"/>
  </g>
  <g fill="${NIGHT}">
    <ellipse cx="50" cy="32" rx="6.5" ry="3.8"/>
    <g transform="matrix(.866 .5 0 1 34.5 59)"><circle cx="-7" cy="-7" r="4"/><circle cx="7" cy="7" r="4"/></g>
    <g transform="matrix(.866 -.5 0 1 65.5 59)"><circle cx="-8.5" cy="-8.5" r="3.7"/><circle r="3.7"/><circle cx="8.5" cy="8.5" r="3.7"/></g>
  </g>`;

const ICONS = [
  { file: "icon.png", size: 1024, margin: 0, background: NIGHT },
  // Android masks all but the middle two thirds.
  { file: "adaptive-icon.png", size: 1024, margin: 18, background: "none" },
  { file: "favicon.png", size: 96, margin: -12, background: "none" },
];

const browser = await chromium.launch(launchOptions());
for (const { file, size, margin, background } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const viewBox = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(" ");
  await page.setContent(
    `<body style="margin:0;background:${background}"><svg display="block" viewBox="${viewBox}">${DIE}</svg>`
  );
  await page.screenshot({
    path: fromRoot(`frontend/assets/${file}`),
    omitBackground: true,
  });
}
await browser.close();
