// Usage: npx tsx scripts/renderIcons.ts. Renders assets/logo.svg into assets/images/.
import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { findChromium } from '../test/browser/findChromium';

interface IconStyle {
  color: string;
  accent?: string;
  background?: string;
  scale: number;
}

const SIZE = 1024;
const BLUE_GRADIENT = 'linear-gradient(#2f7fea, #1257b8)';
const AMBER = '#fdd663';
/** Fits the logo inside the circle, 66 of 108 dp wide, that every Android mask leaves visible. */
const ADAPTIVE_SCALE = 0.68;

const ICON_STYLES: Record<string, IconStyle> = {
  icon: { color: '#ffffff', accent: AMBER, background: BLUE_GRADIENT, scale: 1 },
  'icon-dark': { color: '#8ab4f8', accent: AMBER, scale: 1 },
  'adaptive-icon': { color: '#ffffff', accent: AMBER, scale: ADAPTIVE_SCALE },
  'adaptive-icon-monochrome': { color: '#ffffff', scale: ADAPTIVE_SCALE },
  splash: { color: '#1766d3', scale: 1 },
  'splash-dark': { color: '#8ab4f8', scale: 1 },
};

const logo = await readFile('assets/logo.svg', 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });

for (const [name, style] of Object.entries(ICON_STYLES)) {
  const { color, accent = color, background = 'none', scale } = style;
  await page.setContent(`
    <style>
      body { margin: 0; background: ${background}; }
      svg { display: block; color: ${color}; --accent: ${accent}; scale: ${scale}; }
    </style>
    ${logo}`);
  await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
}
await browser.close();
