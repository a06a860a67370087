import type { Page } from '@playwright/test';
import { API_URL, expect, signInSeededMember, test } from '../support';
import { findButton, openTab } from '../support/locators';
import { flingUntilNextPage, scrollDown } from '../support/scrolling';
import { openSettings } from '../support/settings';

interface ListScreen {
  name: string;
  /** Matches the path of each request that the screen waits for. */
  apiPath: RegExp;
  openList(page: Page): Promise<void>;
}

async function openFeed(page: Page) {
  await openTab(page, 'Profile');
  await openTab(page, 'Feed');
}

async function openOwnCount(page: Page, noun: string) {
  await openTab(page, 'Profile');
  await findButton(page, new RegExp(`^\\d+ ${noun}$`)).click();
}

const LIST_SCREENS: ListScreen[] = [
  {
    name: 'notifications',
    apiPath: /^\/notifications$/,
    openList: page => openTab(page, 'Notifications'),
  },
  {
    name: 'search',
    apiPath: /^\/users\/search$/,
    async openList(page) {
      await openTab(page, 'Search');
      await page.getByRole('searchbox').fill('tra');
    },
  },
  {
    name: 'profile',
    apiPath: /^\/me$|^\/users\/.+\/spots$/,
    openList: page => openTab(page, 'Profile'),
  },
  { name: 'profile-feed', apiPath: /^\/feed$/, openList: openFeed },
  {
    name: 'profile-spots',
    apiPath: /^\/users\/.+\/spots$/,
    openList: page => openOwnCount(page, 'spots'),
  },
  {
    name: 'profile-followers',
    apiPath: /\/followers$/,
    openList: page => openOwnCount(page, 'followers'),
  },
  {
    name: 'profile-following',
    apiPath: /\/following$/,
    openList: page => openOwnCount(page, 'following'),
  },
  {
    name: 'profile-other',
    apiPath: /^\/users\//,
    async openList(page) {
      await openFeed(page);
      await findButton(page, /^@/).first().click();
    },
  },
  {
    name: 'safety-reports',
    apiPath: /^\/me\/reports$/,
    openList: page => openSettings(page, 'My reports'),
  },
  {
    name: 'safety-blocked',
    apiPath: /^\/me\/blocks$/,
    openList: page => openSettings(page, 'Blocked people'),
  },
];

/** Leaves matching requests unanswered until the returned function fails them and all later ones. */
async function stallRequests(page: Page, isMatch: (url: URL) => boolean) {
  let failRequests = () => {};
  const failure = new Promise<void>(resolve => {
    failRequests = resolve;
  });
  await page.route(
    url => url.origin === API_URL && isMatch(url),
    route => failure.then(() => route.abort()),
  );
  return failRequests;
}

test.beforeEach(({ consoleErrors }) => consoleErrors.allow(/ERR_FAILED/));

for (const { name, apiPath, openList } of LIST_SCREENS) {
  test(name, async ({ page, phone, saveScreenshot }) => {
    const failRequests = await stallRequests(page, url =>
      apiPath.test(url.pathname),
    );
    await phone.launch({
      member: await signInSeededMember('trail_ana'),
      device: { map: 'blank' },
    });
    // A spinner has the same role and name.
    const skeletons = page
      .getByRole('progressbar', { name: 'Loading' })
      .filter({ hasNot: page.locator('svg') });

    await openList(page);
    await skeletons.first().waitFor();
    await saveScreenshot(`${name}-loading`);

    failRequests();
    await findButton(page, 'Retry').hover();
    await saveScreenshot(`${name}-error`);

    await page.unrouteAll();
    await findButton(page, 'Retry').click();
    await expect(skeletons).toHaveCount(0);
    await phone.setAirplaneMode(true);
    await saveScreenshot(`${name}-offline`);
  });
}

test('next page', async ({ page, phone, saveScreenshot }) => {
  const failRequests = await stallRequests(page, url =>
    url.searchParams.has('cursor'),
  );
  await phone.launch({
    member: await signInSeededMember('trail_ana'),
    device: { map: 'blank' },
  });
  await openFeed(page);

  await flingUntilNextPage(page);
  await scrollDown(page, 3000);
  await saveScreenshot('list-next-page-loading');

  failRequests();
  await findButton(page, 'Retry').waitFor();
  await scrollDown(page, 3000);
  await saveScreenshot('list-next-page-failed');
});

test('failed refresh', async ({ page, phone, saveScreenshot }) => {
  await phone.launch({ member: await signInSeededMember('trail_ana') });
  await openOwnCount(page, 'following');
  await page.getByText('@birdlines').click();
  await findButton(page, /^Photo spot/)
    .first()
    .waitFor();

  await phone.setDevice({ network: 'unreachable' });
  await phone.setForeground(false);
  await phone.setForeground(true);
  await page.getByText("Couldn't refresh").last().waitFor();
  await saveScreenshot('list-refresh-failed');
});
