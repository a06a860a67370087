import { expect, type Page } from '@playwright/test';

export async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

/** Scrolls several screens at a time, like repeated flings, until the list requests its next page. */
export async function flingUntilNextPage(page: Page): Promise<void> {
  let isRequested = false;
  page.on('request', request => {
    isRequested ||= request.url().includes('cursor=');
  });
  await expect(async () => {
    await scrollDown(page, 3000);
    expect(isRequested, 'request for the next page').toBe(true);
  }).toPass({ intervals: [100], timeout: 60_000 });
}
