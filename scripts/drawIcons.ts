// Draws every icon from the mark in lib/theme/mark.ts. Run it after changing the mark: `npm run icons -- CHROMIUM_PATH`.
import { writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { MARK_BIRD, MARK_BOX, MARK_WIRE } from '@/lib/theme/mark';
import { colors } from '@/lib/theme/tokens';

import { runMain } from './support/command';
import { fromRoot } from './support/paths';

interface Drawing {
  /** How much of the side the mark takes. Launchers crop an adaptive or maskable icon to its middle. */
  share: number;
  filled?: boolean;
  white?: boolean;
}

const PICTURES: Record<string, Drawing & { size: number }> = {
  'assets/icon.png': { size: 1024, share: 0.72, filled: true },
  'assets/adaptive-icon.png': { size: 1024, share: 0.5 },
  'assets/splash.png': { size: 576, share: 1 },
  'assets/notification-icon.png': { size: 96, share: 1, white: true },
  'public/icon-180.png': { size: 180, share: 0.72, filled: true },
  'public/icon-192.png': { size: 192, share: 0.64, filled: true },
  'public/icon-512.png': { size: 512, share: 0.64, filled: true },
};

function svg({ share, filled, white }: Drawing): string {
  const side = MARK_BOX / share;
  const start = (MARK_BOX - side) / 2;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${start} ${start} ${side} ${side}">`,
    filled ? `<rect x="${start}" y="${start}" width="${side}" height="${side}" fill="${colors.page}"/>` : '',
    `<path d="${MARK_WIRE}" stroke="${white ? colors.white : colors.link}" stroke-width="2.5" stroke-linecap="round" fill="none"/>`,
    `<path d="${MARK_BIRD}" fill="${white ? colors.white : colors.orange}" fill-rule="evenodd"/>`,
    '</svg>\n',
  ].join('');
}

runMain(async () => {
  writeFileSync(fromRoot('public', 'favicon.svg'), svg({ share: 1 }));
  const browser = await chromium.launch({ executablePath: process.argv[2] });
  for (const [file, { size, ...drawing }] of Object.entries(PICTURES)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0;display:grid">${svg(drawing)}`);
    await page.screenshot({ path: fromRoot(file), omitBackground: !drawing.filled });
  }
  await browser.close();
});
