import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../findChromium';

const ASSETS_DIRECTORY = path.join(__dirname, '../../assets');

/** Android masks an adaptive icon to its central two thirds, and a splash icon to a circle. */
const MARK_ONLY = '#background { display: none } svg { scale: 0.72 }';

/** Each variant is assets/logo.svg under a style sheet. */
const VARIANTS = [
  { fileName: 'icon.png', size: 1024, css: 'svg { scale: 1.12 }' },
  { fileName: 'logo.png', size: 384, css: '#background { rx: 224px }' },
  { fileName: 'adaptive-icon.png', size: 1024, css: MARK_ONLY },
  { fileName: 'splash-icon.png', size: 1024, css: '#background { display: none }' },
  {
    // Android reads only the alpha channel, so the bars are cut out of the jack.
    fileName: 'monochrome-icon.png',
    size: 1024,
    css: `${MARK_ONLY} #bars rect { fill: black } svg { filter: url(#luminance) }`,
  },
];

const LUMINANCE_FILTER = `<svg width="0" height="0" style="position: absolute">
  <filter id="luminance" color-interpolation-filters="sRGB">
    <feColorMatrix type="luminanceToAlpha" result="luminance" />
    <feComposite in="SourceGraphic" in2="luminance" operator="in" />
  </filter>
</svg>`;

async function renderIcons(): Promise<void> {
  const logo = readFileSync(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const { fileName, size, css } of VARIANTS) {
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      const style = `body { margin: 0; overflow: hidden } svg { display: block } ${css}`;
      await page.setContent(`<style>${style}</style>${LUMINANCE_FILTER}${logo}`);
      await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
      console.log(`assets/${fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
