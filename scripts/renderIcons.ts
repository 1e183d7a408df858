import { chromium } from "@playwright/test";

import { PALETTES } from "../src/theme";
import { getChromiumLaunchOptions } from "./findChromium";

const SIZE_PX = 1024;
const { accent, background, border, muted } = PALETTES.phosphor;

/** Android masks an adaptive icon to the central 61% of its canvas. */
const ICONS = [
  { outputPath: "assets/icon.png", scale: 0.92, backgroundColor: background },
  { outputPath: "assets/adaptive-icon.png", scale: 0.6, backgroundColor: "transparent" },
  { outputPath: "assets/splash-icon.png", scale: 0.72, backgroundColor: "transparent" },
];

const createMarkSvg = (scale: number): string => `
  <svg width="${SIZE_PX}" height="${SIZE_PX}" viewBox="-50 -50 100 100" style="display: block">
    <g transform="scale(${scale})" fill="none">
      <circle cx="24" cy="8" r="19" stroke="${border}" stroke-width="2.5" />
      <circle cx="24" cy="8" r="11" stroke="${border}" stroke-width="2.5" />
      <path d="M-44 8H24" stroke="${muted}" stroke-width="2" stroke-dasharray="4 3.5" />
      <path d="M-42 20Q-2 -66 24 8" stroke="${accent}" stroke-width="4.5" />
      <rect x="19.5" y="3.5" width="9" height="9" fill="${accent}" />
    </g>
  </svg>`;

const renderIcons = async (): Promise<void> => {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const { outputPath, scale, backgroundColor } of ICONS) {
    await page.setContent(
      `<body style="margin: 0; background: ${backgroundColor}">${createMarkSvg(scale)}</body>`,
    );
    await page.screenshot({ path: outputPath, omitBackground: backgroundColor === "transparent" });
  }
  await browser.close();
};

void renderIcons();
