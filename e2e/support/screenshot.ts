import { expect, type Page } from '@playwright/test';
import type Axe from 'axe-core';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../../scripts/dev/serverCommands';
import { findLayoutProblems } from './layout';

declare const axe: typeof Axe;

const TRANSITION_DURATION_MS = 400;
const FAILING_IMPACTS = ['serious', 'critical'];

/** Rules about browser behaviour that React Native for Web produces and a phone does not have. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-dialog-name'];

/** React Native for Web removes the role, but not `aria-modal`, of a modal that another one covers. */
const COVERED_MODAL_VIOLATION =
  /^aria-allowed-attr: .*\s+ARIA attribute is not allowed: aria-modal="true" </;

async function waitUntilDrawn(page: Page): Promise<void> {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.waitForFunction(
    () =>
      window.phone?.getMapState()?.isIdle !== false &&
      [...document.images].every(image => image.complete),
  );
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  // Evaluated, not added as a tag, so that a page's content security policy does not block it.
  await page.evaluate((await import('axe-core')).default.source);
  const { violations } = await page.evaluate(
    ruleIds =>
      axe.run({
        resultTypes: ['violations'],
        preload: false,
        rules: Object.fromEntries(ruleIds.map(id => [id, { enabled: false }])),
      }),
    BROWSER_ONLY_RULES,
  );
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    )
    .filter(violation => !COVERED_MODAL_VIOLATION.test(violation));
}

/** Writes screenshots/<fileName>.png. A layout problem or a serious accessibility violation fails the test at its end. */
export async function saveAuditedScreenshot(
  page: Page,
  fileName: string,
): Promise<void> {
  await waitUntilDrawn(page);
  await page.screenshot({
    path: path.join(REPOSITORY_DIRECTORY, 'screenshots', `${fileName}.png`),
  });
  expect
    .soft(await findAccessibilityViolations(page), `axe-core on ${fileName}`)
    .toEqual([]);
  expect
    .soft(await findLayoutProblems(page), `layout of ${fileName}`)
    .toEqual([]);
}
