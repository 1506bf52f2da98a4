import type { Browser } from '@playwright/test';

import type { Variant } from './variants';

const STYLE = `
  body { margin: 20px; display: grid; grid-template-columns: repeat(4, 390px); gap: 12px 20px;
    background: #6b6e70; color: #fff; font: bold 16px sans-serif; }
  img { display: block; margin-top: 6px; border-radius: 20px; }`;

export interface VariantImage {
  variant: Variant;
  png: Buffer;
}

export async function saveContactSheet(
  browser: Browser,
  images: VariantImage[],
  path: string,
): Promise<void> {
  const figures = images.map(({ variant, png }) => {
    const source = `data:image/png;base64,${png.toString('base64')}`;
    return `<div>${variant.name}<img width="${variant.viewport.width}" src="${source}"></div>`;
  });
  const page = await browser.newPage({
    viewport: { width: 1660, height: 1516 },
    deviceScaleFactor: 1,
  });
  await page.setContent(`<style>${STYLE}</style>${figures.join('')}`);
  await page.screenshot({ path });
  await page.close();
}
