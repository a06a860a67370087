import { test as baseTest, expect, type Page } from '@playwright/test';
import { ConsoleErrors } from './consoleErrors';
import { countPendingJobs } from './database';
import { clearInboxAndPushes } from './inbox';
import { Phone } from './phone';
import { saveAuditedScreenshot } from './screenshot';
import { restoreSnapshot } from './snapshot';

interface Fixtures {
  cleanServerState: void;
  consoleErrors: ConsoleErrors;
  /** The phone whose page is `page`. */
  phone: Phone;
  /** Another phone, with its own storage. Its page also serves as a signed-out browser. */
  secondPhone: Phone;
  /** Writes screenshots/<name>.<colour scheme>.<size>.png and audits accessibility. */
  saveScreenshot(name: string, page?: Page): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  cleanServerState: [
    async ({}, provide) => {
      // A request of the previous test that is still running can abort the restore.
      await expect(restoreSnapshot).toPass({ timeout: 20_000 });
      clearInboxAndPushes();
      await provide();
      await expect.poll(countPendingJobs, 'unfinished jobs').toBe(0);
    },
    { auto: true },
  ],

  consoleErrors: [
    async ({ context }, provide) => {
      const consoleErrors = new ConsoleErrors();
      consoleErrors.watch(context);
      await provide(consoleErrors);
      expect(consoleErrors.listUnexpected(), 'console errors').toEqual([]);
    },
    { auto: true },
  ],

  phone: ({ page }, provide) => provide(new Phone(page)),

  async secondPhone({ browser, consoleErrors }, provide) {
    const context = await browser.newContext();
    consoleErrors.watch(context);
    await provide(new Phone(await context.newPage()));
    await context.close();
  },

  saveScreenshot: ({ page }, provide, { project }) =>
    provide((name, target = page) =>
      saveAuditedScreenshot(target, `${name}.${project.name}`),
    ),
});
