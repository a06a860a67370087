import { screen } from '@testing-library/react-native';
import Modal from 'react-native-modal';
import RBSheet from 'react-native-raw-bottom-sheet';
import { ScreenStackItem } from 'react-native-screens';
import { advanceTime, pressButton } from '../support/interactions';
import { pressChip, renderMap } from '../support/map';
import { renderSettings } from '../support/settings';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

beforeEach(() => jest.useFakeTimers());

test('the map jumps instead of flying', async () => {
  const { device } = await renderMap();

  await pressButton('Zoom out');

  expect(device.map.moveCamera).toHaveBeenCalledWith(expect.anything(), 0);
});

test('a sheet does not slide', async () => {
  await renderMap();

  pressChip('Custom');
  await advanceTime();

  expect(screen.UNSAFE_getByType(RBSheet).props).toMatchObject({
    openDuration: 0,
    closeDuration: 0,
  });
});

test('a dialog does not fade', async () => {
  await renderSettings();

  await pressButton('Sign out');

  expect(screen.UNSAFE_getByType(Modal).props).toMatchObject({
    animationInTiming: 1,
    animationOutTiming: 1,
  });
});

test('a pushed screen has no transition', async () => {
  await renderSettings();

  const pushedScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);

  expect(pushedScreen.props.stackAnimation).toBe('none');
});
