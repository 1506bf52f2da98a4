import { expect, test } from '@playwright/test';

import { findClippedLabels } from './find-clipped-labels';
import { findControlProblems } from './find-control-problems';

const LABEL = 'Confirm the visit';
const CLIPPED = [`Clipped label: "${LABEL}"`];

const LABEL_CASES: [name: string, style: string, expected: string[]][] = [
  ['wraps', 'width: 80px; overflow: hidden', []],
  ['scrolls', 'width: 80px; overflow: auto; white-space: nowrap; height: 60px', []],
  ['is truncated', 'width: 80px; overflow: hidden; white-space: nowrap', CLIPPED],
  ['loses a line', 'width: 80px; height: 20px; overflow: hidden', CLIPPED],
  ['overflows its background', 'width: 80px; white-space: nowrap; background: red', CLIPPED],
  [
    'breaks a word',
    'width: 55px; overflow-wrap: anywhere',
    ['Word broken across lines: "Confirm"'],
  ],
];

for (const [name, style, expected] of LABEL_CASES) {
  test(`${expected.length > 0 ? 'reports' : 'accepts'} a label that ${name}`, async ({ page }) => {
    await page.setContent(`<div style="font: 16px monospace; ${style}">${LABEL}</div>`);

    expect(await page.locator('body').evaluate(findClippedLabels, 10)).toEqual(expected);
  });
}

const CONTROL_CASES: [name: string, attributes: string, size: number, expected: string[]][] = [
  ['is complete', 'role="button" aria-label="Save"', 48, []],
  ['has no name', 'role="button"', 48, ['No accessible name: <div> (48x48)']],
  ['has no role', 'aria-label="Save"', 48, ['No role: "Save" (48x48)']],
  ['is small', 'role="button" aria-label="Save"', 47, ['Tap target under 48 pt: "Save" (47x47)']],
];

for (const [name, attributes, size, expected] of CONTROL_CASES) {
  test(`${expected.length > 0 ? 'reports' : 'accepts'} a control that ${name}`, async ({
    page,
  }) => {
    await page.setContent(
      `<div tabindex="0" ${attributes} style="width: ${size}px; height: ${size}px"></div>`,
    );

    expect(await page.locator('body').evaluate(findControlProblems, 48)).toEqual(expected);
  });
}
