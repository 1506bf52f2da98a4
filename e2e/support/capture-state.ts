import path from 'node:path';
import { expect, type Page } from '@playwright/test';

import { OUTPUT_DIRECTORY } from '../../dev/scripts/paths';
import { saveContactSheet, type VariantImage } from './layout/contact-sheet';
import { findClippedLabels } from './layout/find-clipped-labels';
import { findControlProblems } from './layout/find-control-problems';
import { applyVariant, DEFAULT_VARIANT, type Variant, VARIANTS } from './layout/variants';
import type { Phone } from './phone';
import { expectText } from './screen-steps';

const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots');

export async function findLayoutProblems(
  page: Page,
  { isLarge, fontScale }: Pick<Variant, 'isLarge' | 'fontScale'>,
): Promise<string[]> {
  const topLayer = page.locator('#root, [aria-modal=true]:visible').last();
  // A longer word can be wider than its row, and then has to break.
  const maxUnbrokenWordLength = fontScale > 1 ? 8 : 10;
  return [
    ...(await topLayer.evaluate(findClippedLabels, maxUnbrokenWordLength)),
    ...(await topLayer.evaluate(findControlProblems, isLarge ? 56 : 48)),
  ];
}

/**
 * Checks the layout of the current screen in every variant, and then restores the default one.
 * Unless SKIP_IMAGES is set, saves `<stateName>/<variant>.png` and the sheet `<stateName>.png`.
 * A layout problem fails the test without stopping it.
 */
export async function captureState(phone: Phone, stateName: string): Promise<void> {
  const { page } = phone;
  const statePath = path.join(SCREENSHOT_DIRECTORY, stateName);
  const images: VariantImage[] = [];
  const variantNamesByProblem: Record<string, string[]> = {};

  for (const variant of VARIANTS) {
    await applyVariant(phone, variant);
    for (const problem of new Set(await findLayoutProblems(page, variant))) {
      (variantNamesByProblem[problem] ??= []).push(variant.name);
    }
    if (!process.env.SKIP_IMAGES) {
      const png = await page.screenshot({ path: path.join(statePath, `${variant.name}.png`) });
      images.push({ variant, png });
    }
  }
  await applyVariant(phone, DEFAULT_VARIANT);
  if (images.length > 0) {
    await saveContactSheet(page.context().browser()!, images, `${statePath}.png`);
  }

  const problems = Object.entries(variantNamesByProblem).map(
    ([problem, variantNames]) => `${problem} in ${variantNames.join(', ')}`,
  );
  expect.soft(problems, `layout problems of ${stateName}`).toEqual([]);
}

/** Waits until `text` is on screen, and then captures the state. */
export async function captureWithText(
  phone: Phone,
  text: string | RegExp,
  stateName: string,
): Promise<void> {
  await expectText(phone, text);
  await captureState(phone, stateName);
}
