/** Draws the app icons and the splash image into assets/. */
import { chromium } from '@playwright/test';

import { colors } from '@/lib/tokens.json';

import { getLaunchOptions } from './lib/chromium';

const SIZE = 1024;
const PAPER = '#FBF7F0';
const ACCENT = colors.light.primary;

// A cover that is also a speech bubble. All shapes are drawn around the origin.
const BUBBLE =
  'M-130-290H130a80 80 0 0 1 80 80V130a80 80 0 0 1-80 80H10L-104 300c-12 9-26 2-26-12V210a80 80 0 0 1-80-80V-210a80 80 0 0 1 80-80Z';
const QUOTATION_MARK = 'M-62 26C-62-40-28-88 34-108L44-86C8-70-12-48-14-28A58 58 0 1 1-62 26Z';

const drawQuotationMarks = (fill: string) =>
  [-74, 80]
    .map((x) => `<path d="${QUOTATION_MARK}" fill="${fill}" transform="translate(${x} -30)"/>`)
    .join('');

const drawCard = (fill: string, direction: number) =>
  `<rect x="-165" y="-215" width="330" height="430" rx="64" fill="${fill}"
    transform="translate(${direction * 168} -6) rotate(${direction * 13})"/>`;

const drawMark = (bubbleFill: string, quotationFill: string) => `
  ${drawCard('#1F5560', -1)}${drawCard('#F0B868', 1)}
  <path d="${BUBBLE}" fill="${bubbleFill}" style="filter: drop-shadow(0 10px 18px #0004)"/>
  ${drawQuotationMarks(quotationFill)}`;

const BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="#C8553A"/><stop offset="1" stop-color="#8E3019"/>
  </linearGradient>
  <rect x="-512" y="-512" width="${SIZE}" height="${SIZE}" fill="url(#background)"/>`;

const SILHOUETTE = `
  <mask id="cutout"><path d="${BUBBLE}" fill="#FFF"/>${drawQuotationMarks('#000')}</mask>
  <path d="${BUBBLE}" mask="url(#cutout)"/>`;

const scaleDrawing = (factor: number, drawing: string) =>
  `<g transform="scale(${factor})">${drawing}</g>`;

// Android masks an adaptive icon to a circle of 61% of its width.
const DRAWINGS = {
  icon: BACKGROUND + scaleDrawing(1.06, drawMark(PAPER, ACCENT)),
  'adaptive-icon': scaleDrawing(0.72, drawMark(PAPER, ACCENT)),
  'monochrome-icon': scaleDrawing(0.8, SILHOUETTE),
  'splash-icon': scaleDrawing(1.2, drawMark(ACCENT, PAPER)),
};

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, drawing] of Object.entries(DRAWINGS)) {
    await page.setContent(
      `<body style="margin: 0"><svg viewBox="-512 -512 ${SIZE} ${SIZE}" display="block">${drawing}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
