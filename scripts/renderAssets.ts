import { chromium } from '@playwright/test';

import { colors } from '@/lib/theme';

import { chromiumOptions } from './chromiumOptions';

const DEFINITIONS = `<defs>
  ${[4, 17, 26].map((radius, index) => `<filter id="blur${index}" filterUnits="userSpaceOnUse" x="-200" y="-200" width="900" height="900"><feGaussianBlur stdDeviation="${radius}"/></filter>`).join('')}
  <linearGradient id="rim"><stop offset="0.1" stop-color="${colors.focus}" stop-opacity="0.2"/><stop offset="0.55" stop-color="${colors.accent}"/><stop offset="0.8" stop-color="${colors.text}"/></linearGradient>
  <linearGradient id="glow"><stop stop-color="${colors.primary}" stop-opacity="0"/><stop offset="0.45" stop-color="${colors.primary}" stop-opacity="0.78"/></linearGradient>
  <linearGradient id="liquid" x2="0" y2="1"><stop stop-color="${colors.focus}"/><stop offset="0.35" stop-color="${colors.primary}"/><stop offset="1" stop-color="${colors.surfaceSelected}"/></linearGradient>
  <linearGradient id="fade" x2="0" y2="1"><stop offset="0.6" stop-opacity="0"/><stop offset="0.95"/></linearGradient>
</defs>`;

/** Draws the bright line of a liquid's surface along `path`. */
function drawSurface(path: string, width: number, stroke: string): string {
  return `<g fill="none" stroke-linecap="round" stroke="${stroke}">
    <path d="${path}" stroke-width="${width * 2.5}" filter="url(#blur0)" opacity="0.8"/>
    <path d="${path}" stroke-width="${width}"/>
  </g>`;
}

const HEADER_PATH = 'M62 -10Q245 146 420 16';
const HEADER = `<path d="M40 -26Q240 196 450 14" fill="none" stroke="url(#glow)" stroke-width="104" filter="url(#blur1)"/>
  <path d="${HEADER_PATH}V-20H62Z" filter="url(#blur0)" transform="translate(0 -3)"/>
  ${drawSurface(HEADER_PATH, 1.5, 'url(#rim)')}<rect width="390" height="200" fill="url(#fade)"/>`;

const SURFACE_PATH = 'M116 132Q200 232 284 132';
const TUBE_BOTTOM_PATH = 'V240A84 84 0 0 1 116 240';
const drawTube = (stroke: string) =>
  `<path d="M284 78${TUBE_BOTTOM_PATH}V78" fill="none" stroke="${stroke}" stroke-width="11" stroke-linecap="round"/>`;
const drawLiquid = (attributes: string) => `<path d="${SURFACE_PATH}${TUBE_BOTTOM_PATH}Z" ${attributes}/>`;
const MARK =
  drawLiquid(`fill="${colors.primary}" filter="url(#blur2)"`) +
  drawLiquid('fill="url(#liquid)"') +
  drawSurface(SURFACE_PATH, 7, colors.accent) +
  drawTube(colors.text);

/** Android masks an adaptive icon to a circle that is 61% of its width. */
const fitSafeZone = (drawing: string) =>
  `<g transform="translate(200 200) scale(0.68) translate(-200 -200)">${drawing}</g>`;

const ICON_SIZE = { width: 400, height: 400, scale: 2.56 };
const ASSETS = [
  { path: 'dev/public/favicon.png', drawing: MARK, isOpaque: true, ...ICON_SIZE, scale: 0.16 },
  { path: 'assets/header-arc.png', drawing: HEADER, isOpaque: true, width: 390, height: 200, scale: 3 },
  { path: 'assets/icon.png', drawing: MARK, isOpaque: true, ...ICON_SIZE },
  { path: 'assets/adaptive-icon.png', drawing: fitSafeZone(MARK), isOpaque: false, ...ICON_SIZE },
  {
    path: 'assets/monochrome-icon.png',
    drawing: fitSafeZone(drawLiquid('fill="white"') + drawTube('white')),
    isOpaque: false,
    ...ICON_SIZE,
  },
  {
    path: 'assets/notification-icon.png',
    drawing: `<g transform="translate(-80 -80) scale(1.4)">${drawLiquid('fill="white"') + drawTube('white')}</g>`,
    isOpaque: false,
    ...ICON_SIZE,
    scale: 0.24,
  },
];

async function renderAssets(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions);
  for (const { path, drawing, isOpaque, width, height, scale } of ASSETS) {
    const page = await browser.newPage({ viewport: { width: width * scale, height: height * scale } });
    await page.setContent(
      `<body style="margin: 0; background: ${isOpaque ? colors.background : 'none'}"><svg style="display: block" viewBox="0 0 ${width} ${height}">${DEFINITIONS}${drawing}</svg>`,
    );
    await page.screenshot({ path, omitBackground: !isOpaque });
  }
  await browser.close();
}

void renderAssets();
