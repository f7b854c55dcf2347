// Renders the app icons and the splash image. Run with `npx tsx scripts/renderIcons.ts`.
import { chromium } from '@playwright/test';
import { logoGeometry } from '../src/components/logoGeometry';
import { darkColors } from '../src/theme/colors';

const IMAGE_SIZE_PX = 1024;
const { size, cornerRadius, strokeWidth, path } = logoGeometry;

const mark = `<path d="${path}" fill="none" stroke="${darkColors.onButton}" stroke-width="${strokeWidth}" stroke-linecap="round"/>`;

function createBackground(radius: number): string {
  return `<rect width="${size}" height="${size}" rx="${radius}" fill="${darkColors.buttonPrimary}"/>`;
}

function createSvg(content: string, padding = 0): string {
  const side = size + 2 * padding;
  return `<svg viewBox="${-padding} ${-padding} ${side} ${side}" style="position:fixed;inset:0">${content}</svg>`;
}

const SVG_BY_FILE_NAME = {
  // iOS applies its own corner mask and rejects transparency.
  'icon.png': createSvg(createBackground(0) + mark),
  // Android shows only the central two thirds of the foreground layer.
  'adaptive-icon.png': createSvg(mark, size / 4),
  'splash-icon.png': createSvg(createBackground(cornerRadius) + mark),
};

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
  });
  try {
    const page = await browser.newPage({
      viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX },
    });
    for (const [fileName, svg] of Object.entries(SVG_BY_FILE_NAME)) {
      await page.setContent(svg);
      await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
