// Renders the SVG files of assets/source into every PNG that the app and the site use.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../web/chromium';

type Layer = { name: 'background' | 'mark' | 'monochrome'; scale: number };
type Icon = { outputPath: string; sizePx: number; layers: Layer[]; cornerRadiusPercent?: number };

// An Android launcher shows the central 72 dp of an adaptive icon's 108 dp.
const ADAPTIVE_SCALE = 72 / 108;
// Keeps the mark inside a maskable icon's safe zone, a circle of 80% of the width.
const MASKABLE_SCALE = 0.85;

const BACKGROUND: Layer = { name: 'background', scale: 1 };
const MARK: Layer = { name: 'mark', scale: 1 };
const SQUARE = { layers: [BACKGROUND, MARK] };
const ROUNDED_SQUARE = { ...SQUARE, cornerRadiusPercent: 22 };

const ICONS: Icon[] = [
  { outputPath: 'assets/images/icon.png', sizePx: 1024, ...SQUARE },
  { outputPath: 'assets/images/adaptive-background.png', sizePx: 432, layers: [BACKGROUND] },
  {
    outputPath: 'assets/images/adaptive-foreground.png',
    sizePx: 432,
    layers: [{ name: 'mark', scale: ADAPTIVE_SCALE }],
  },
  {
    outputPath: 'assets/images/adaptive-monochrome.png',
    sizePx: 432,
    layers: [{ name: 'monochrome', scale: ADAPTIVE_SCALE }],
  },
  // Android masks the splash image to a circle.
  { outputPath: 'assets/images/splash.png', sizePx: 640, ...SQUARE, cornerRadiusPercent: 50 },
  { outputPath: 'assets/images/favicon.png', sizePx: 48, ...ROUNDED_SQUARE },
  { outputPath: 'public/icons/apple-touch-icon.png', sizePx: 180, ...SQUARE },
  { outputPath: 'public/icons/icon-192.png', sizePx: 192, ...ROUNDED_SQUARE },
  { outputPath: 'public/icons/icon-512.png', sizePx: 512, ...ROUNDED_SQUARE },
  {
    outputPath: 'public/icons/maskable-512.png',
    sizePx: 512,
    layers: [BACKGROUND, { name: 'mark', scale: MASKABLE_SCALE }],
  },
];

function createLayerHtml({ name, scale }: Layer): string {
  const source = `data:image/svg+xml;base64,${readFileSync(`assets/source/${name}.svg`, 'base64')}`;
  return `<img src="${source}" style="position: absolute; inset: 0; margin: auto; width: ${scale * 100}%">`;
}

function createIconHtml({ layers, cornerRadiusPercent = 0 }: Icon): string {
  const style = `position: fixed; inset: 0; overflow: hidden; border-radius: ${cornerRadiusPercent}%`;
  return `<div style="${style}">${layers.map(createLayerHtml).join('')}</div>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
      await page.setContent(createIconHtml(icon));
      await page.screenshot({ path: icon.outputPath, omitBackground: true });
      console.log(`Wrote ${icon.outputPath}`);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
