import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { setTextScale } from './textScale';

// The large-text capture is narrow enough to get the compact layout that large text gets on a phone.
const VARIANTS = [
  { directory: 'large-text', viewport: { width: 348, height: 844 }, textScale: 2 },
  { directory: '320', viewport: { width: 320, height: 568 } },
  { directory: '390', viewport: { width: 390, height: 844 } },
];
const LAYOUT_DELAY_MS = 350;
const MINIMUM_TARGET_SIZE = 44;
const CONTROL_SELECTOR = ['button', 'checkbox', 'radio', 'switch', 'tab']
  .map((role) => `[role=${role}]`)
  .join();

async function listAccessibilityProblems(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    // react-native-web removes the dialog role from a sheet that another sheet covers.
    .exclude('[aria-modal]:not([role])')
    // A phone scrolls by touch and by screen reader gesture, not by keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  const smallTargets = await page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls, minimumSize) =>
        controls
          .filter(
            (control) =>
              control.offsetParent && Math.min(control.offsetWidth, control.offsetHeight) < minimumSize,
          )
          .map((control) => `touch target: ${control.ariaLabel ?? control.textContent}`),
      MINIMUM_TARGET_SIZE,
    );
  return [
    ...violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`)),
    ...smallTargets,
  ];
}

/** Saves `screenshots/<variant>/<name>.png` at two phone sizes and with large text, and checks roles, labels, contrast and touch targets. */
export async function captureScreen(page, name) {
  await expect(page.locator('#root')).toContainText(/\w/);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    name.includes('loading') ? 1 : 0,
  );
  for (const { directory, viewport, textScale } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    if (textScale) {
      await setTextScale(page, textScale);
      // A list measures its rows again when the viewport changes.
      await page.setViewportSize({ ...viewport, width: viewport.width + 1 });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
    }
    await page.screenshot({ path: `screenshots/${directory}/${name}.png` });
    if (textScale) await setTextScale(page, 1);
  }
  expect.soft(await listAccessibilityProblems(page), `accessibility of ${name}`).toEqual([]);
}
