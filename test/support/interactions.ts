/** User actions on the rendered app. They require fake timers. */
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, Modal } from 'react-native';

export function advanceTime(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export async function pressButton(name) {
  fireEvent.press(await findButton(name));
  await advanceTime();
}

export async function openTab(name) {
  fireEvent.press(await screen.findByRole('tab', { name }));
  await advanceTime();
}

/** Waits for a dialog to open, presses one of its buttons, and waits for it to close. */
export async function answerDialog(name) {
  await advanceTime(1000);
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime();
  await advanceTime(1000);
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

/** Jest has no layout, so this reports which items of the list that holds `items` are on screen. */
export async function scrollIntoView(...items) {
  const list = screen
    .UNSAFE_getAllByType(FlatList)
    .find(({ props }) => props.data?.some(({ id }) => id === items[0].id));
  await act(async () =>
    list.props.onViewableItemsChanged({
      viewableItems: items.map(item => ({ item, key: item.id })),
    }),
  );
}

export async function setForeground(isForeground) {
  act(() => focusManager.setFocused(isForeground));
  await advanceTime();
}
