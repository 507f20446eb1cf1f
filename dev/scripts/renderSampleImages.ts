// Renders the drawings in dev/sampleData/drawings to the files in dev/sampleData/images.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { findChromium } from '../findChromium';
import { drawFaceplate, drawPatchPanel } from '../sampleData/drawings/closeUps';
import { drawCableTray, drawRack } from '../sampleData/drawings/installations';
import { drawFloorPlan, drawRiser } from '../sampleData/drawings/plans';
import { drawElement, MONO_FONT, SANS_FONT } from '../sampleData/drawings/svg';
import { getImageFileNames, SAMPLE_IMAGES, type SampleImageName } from '../sampleData/sampleMedia';

const OUTPUT_DIRECTORY = path.join(__dirname, '../sampleData/images');
const THUMBNAIL_DIMENSION = 400;
const JPEG_QUALITY = 72;

const DRAWINGS: Record<SampleImageName, () => string[]> = {
  floorPlan: drawFloorPlan,
  riser: drawRiser,
  patchPanel: drawPatchPanel,
  faceplate: drawFaceplate,
  cableTray: drawCableTray,
  rack: drawRack,
};

function buildFontFace(family: string, weight: number, fontPath: string): string {
  const base64 = readFileSync(require.resolve(`@expo-google-fonts/${fontPath}`), 'base64');
  return `@font-face { font-family: '${family}'; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}) }`;
}

const STYLE_SHEET = [
  buildFontFace(SANS_FONT, 400, 'ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf'),
  buildFontFace(SANS_FONT, 600, 'ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf'),
  buildFontFace(MONO_FONT, 600, 'ibm-plex-mono/600SemiBold/IBMPlexMono_600SemiBold.ttf'),
  'body { margin: 0 } svg { display: block; width: 100vw; height: 100vh }',
].join('\n');

async function saveScreenshot(page: Page, fileName: string, width: number, height: number) {
  await page.setViewportSize({ width: Math.round(width), height: Math.round(height) });
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, fileName),
    quality: fileName.endsWith('.jpg') ? JPEG_QUALITY : undefined,
  });
}

async function renderImage(page: Page, imageName: SampleImageName): Promise<void> {
  const { width, height } = SAMPLE_IMAGES[imageName];
  const attributes = { viewBox: `0 0 ${width} ${height}`, preserveAspectRatio: 'none' };
  const svg = drawElement('svg', attributes, DRAWINGS[imageName]().join(''));
  await page.setContent(`<style>${STYLE_SHEET}</style>${svg}`);

  const fileNames = getImageFileNames(imageName);
  const scale = THUMBNAIL_DIMENSION / Math.max(width, height);
  await saveScreenshot(page, fileNames.image, width, height);
  await saveScreenshot(page, fileNames.thumbnail, width * scale, height * scale);
}

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const imageName of Object.keys(DRAWINGS) as SampleImageName[]) {
      await renderImage(page, imageName);
    }
  } finally {
    await browser.close();
  }
}

void renderImages();
