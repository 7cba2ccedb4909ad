import path from "node:path";

import { chromium } from "@playwright/test";

import { findChromium } from "./findChromium";

const OUTPUT_DIRECTORY = path.join(__dirname, "..", "assets");
const IMAGE_SIZE_PX = 1024;

// Coordinates are in SVG user units, with the origin at the center of the image.
const ICON_SIZE = 100;
// An Android launcher shows only the central 72 dp of an adaptive icon's 108 dp.
const ADAPTIVE_ICON_SIZE = (ICON_SIZE * 108) / 72;
const PIP_OFFSET = 13.4;
const FRONT_DIE_ANGLE = -10;
const BACK_DIE_ANGLE = 14;

const COLORS = {
  background: "#12664A",
  backDie: "#F2C14E",
  frontDie: "#FFFDF6",
  pip: "#16261F",
  shadow: "#16261F38",
};

interface Icon {
  fileName: string;
  viewBoxSize: number;
  backgroundColor?: string;
  content: string;
}

function drawFace(angle: number, color: string, outlineWidth = 0): string {
  return `<rect x="-28" y="-28" width="56" height="56" rx="14" transform="rotate(${angle})"
    fill="${color}" stroke="${color}" stroke-width="${2 * outlineWidth}" />`;
}

function drawShadow(angle: number): string {
  return `<g transform="translate(0 2.6)">${drawFace(angle, COLORS.shadow)}</g>`;
}

function drawPips(color: string): string {
  const pips = [
    [-PIP_OFFSET, -PIP_OFFSET],
    [PIP_OFFSET, -PIP_OFFSET],
    [0, 0],
    [-PIP_OFFSET, PIP_OFFSET],
    [PIP_OFFSET, PIP_OFFSET],
  ].map(([x, y]) => `<circle cx="${x}" cy="${y}" r="5" />`);
  return `<g fill="${color}" transform="rotate(${FRONT_DIE_ANGLE})">${pips.join("")}</g>`;
}

function drawColorDice(): string {
  return [
    drawShadow(BACK_DIE_ANGLE),
    drawFace(BACK_DIE_ANGLE, COLORS.backDie),
    drawShadow(FRONT_DIE_ANGLE),
    drawFace(FRONT_DIE_ANGLE, COLORS.shadow, 0.4),
    drawFace(FRONT_DIE_ANGLE, COLORS.frontDie),
    drawPips(COLORS.pip),
  ].join("");
}

/** Draws a white silhouette. The pips and the gap between the dice are transparent. */
function drawMonochromeDice(): string {
  return `
    <mask id="dice">
      ${drawFace(BACK_DIE_ANGLE, "darkgray")}
      ${drawFace(FRONT_DIE_ANGLE, "black", 1)}
      ${drawFace(FRONT_DIE_ANGLE, "white")}
      ${drawPips("black")}
    </mask>
    <circle r="${ICON_SIZE / 2}" fill="white" mask="url(#dice)" />`;
}

function buildPage({ viewBoxSize, backgroundColor = "transparent", content }: Icon): string {
  const viewBox = [-viewBoxSize / 2, -viewBoxSize / 2, viewBoxSize, viewBoxSize].join(" ");
  return `
    <body style="margin: 0; background: ${backgroundColor}">
      <svg viewBox="${viewBox}" style="display: block">${content}</svg>
    </body>`;
}

const ICONS: Icon[] = [
  {
    fileName: "icon.png",
    viewBoxSize: ICON_SIZE,
    backgroundColor: COLORS.background,
    content: drawColorDice(),
  },
  { fileName: "icon-transparent.png", viewBoxSize: ICON_SIZE, content: drawColorDice() },
  {
    fileName: "icon-tinted.png",
    viewBoxSize: ICON_SIZE,
    backgroundColor: "black",
    content: drawMonochromeDice(),
  },
  { fileName: "adaptive-icon.png", viewBoxSize: ADAPTIVE_ICON_SIZE, content: drawColorDice() },
  {
    fileName: "adaptive-icon-monochrome.png",
    viewBoxSize: ADAPTIVE_ICON_SIZE,
    content: drawMonochromeDice(),
  },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX },
    });
    for (const icon of ICONS) {
      const outputPath = path.join(OUTPUT_DIRECTORY, icon.fileName);
      await page.setContent(buildPage(icon));
      await page.screenshot({ path: outputPath, omitBackground: true });
      console.log(`Wrote ${path.relative(process.cwd(), outputPath)}`);
    }
  } finally {
    await browser.close();
  }
}

generateIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
