import { test as baseTest, expect, type Page } from '@playwright/test';
import { ConsoleErrors } from './consoleErrors';
import { countPendingJobs } from './database';
import { clearInboxAndPushes } from './inbox';
import { Phone } from './phone';
import { saveAuditedScreenshot } from './screenshot';
import { restoreSnapshot } from './snapshot';

const DEFAULT_FONT_SIZE_PX = 16;

export interface PhoneOptions {
  /** The system's text size setting. */
  textSizePercent: number;
}

interface Fixtures extends PhoneOptions {
  cleanServerState: void;
  consoleErrors: ConsoleErrors;
  /** The phone whose page is `page`. */
  phone: Phone;
  /** Another phone, with its own storage. Its page also serves as a signed-out browser. */
  secondPhone: Phone;
  /** Writes screenshots/<name>.<project>.png, and audits its layout and accessibility. */
  saveScreenshot(name: string, page?: Page): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  textSizePercent: [100, { option: true }],

  /** The app has its own font scale. The server's pages follow the browser's default font size. */
  async page({ page, textSizePercent }, provide) {
    const session = await page.context().newCDPSession(page);
    await session.send('Page.setFontSizes', {
      fontSizes: { standard: (DEFAULT_FONT_SIZE_PX * textSizePercent) / 100 },
    });
    await provide(page);
  },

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

  phone: ({ page, textSizePercent }, provide) =>
    provide(new Phone(page, textSizePercent)),

  async secondPhone({ browser, consoleErrors, textSizePercent }, provide) {
    const context = await browser.newContext();
    consoleErrors.watch(context);
    await provide(new Phone(await context.newPage(), textSizePercent));
    await context.close();
  },

  saveScreenshot: ({ page }, provide, { project }) =>
    provide((name, target = page) =>
      saveAuditedScreenshot(target, `${name}.${project.name}`),
    ),
});
