import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { OWN_USER_ID } from './builders';
import { advanceTime, pressButton } from './capture';
import { renderApp } from './renderApp';
import { buildPageReply } from './social';

/** These helpers require fake timers. */

export async function selectTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceTime();
}

export function listPresentedModals() {
  return screen
    .UNSAFE_queryAllByType(Modal)
    .filter(({ props }) => props.visible);
}

/** Ends the closing animations and reports the dismissal, which Jest's modal does not. */
export async function finishDismissal() {
  await advanceTime(1000);
  const modal = screen
    .UNSAFE_getAllByType(Modal)
    .findLast(({ props }) => props.onDismiss && !props.visible);
  await act(async () => modal.props.onDismiss());
  await advanceTime();
}

export async function selectMenuItem(menuLabel, itemLabel) {
  await pressButton(menuLabel);
  await pressButton(itemLabel);
  await finishDismissal();
}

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
  await selectTab(/Profile/);
  return app;
}

export async function renderSettings(options = {}) {
  const app = await renderProfileTab(options);
  await pressButton('Settings');
  await advanceTime();
  return app;
}
