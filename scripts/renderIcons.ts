// Renders the PNG icons in assets/ from assets/mark.svg.
import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';
import which from 'which';

import { PALETTE } from '@/constants/colors';

/** `scale` is the mark's share of the image. Android masks the outer third of an adaptive icon. */
const ICONS = [
  { name: 'icon', size: 1024, scale: 0.64, color: PALETTE.cream, background: PALETTE.action },
  { name: 'adaptive-icon', size: 1024, scale: 0.46, color: PALETTE.cream, background: 'none' },
  { name: 'splash', size: 640, scale: 0.66, color: PALETTE.action, background: 'none' },
  { name: 'notification-icon', size: 96, scale: 0.92, color: PALETTE.card, background: 'none' },
];

async function renderIcons(): Promise<void> {
  const mark = await readFile('assets/mark.svg', 'utf8');
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? (await which('chromium')),
  });
  for (const { name, size, scale, color, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin: ${(size * (1 - scale)) / 2}px; overflow: hidden; color: ${color}; background: ${background}">${mark}</body>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === 'none' });
  }
  await browser.close();
}

void renderIcons();
