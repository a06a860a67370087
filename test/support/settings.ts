import { focusManager } from '@tanstack/react-query';
import { buildPageReply } from '../fakes/server';
import { OWN_USER_ID } from './builders';
import { advanceTime, openTab, pressButton } from './interactions';
import { renderApp } from './renderApp';

export async function renderProfileTab({ routes = {}, ...options } = {}) {
  focusManager.setFocused(true);
  const app = await renderApp({
    routes: {
      [`GET /users/${OWN_USER_ID}/spots`]: buildPageReply([]),
      ...routes,
    },
    ...options,
  });
  await advanceTime();
  await openTab(/Profile/);
  return app;
}

export async function renderSettings(options = {}) {
  const app = await renderProfileTab(options);
  await pressButton('Settings');
  await advanceTime();
  return app;
}
