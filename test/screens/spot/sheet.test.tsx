import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList, KeyboardAvoidingView, Modal } from 'react-native';
import { buildPageReply } from '../../fakes/server';
import { buildSpot, SPOT_ID } from '../../support/builders';
import { advanceTime } from '../../support/interactions';
import {
  buildPin,
  buildPinReply,
  queryPins,
  renderMap,
} from '../../support/map';

async function openSheet(spot = buildSpot()) {
  await renderMap(buildPinReply([buildPin(0, { id: SPOT_ID })]), {
    routes: {
      [`GET /spots/${SPOT_ID}`]: { data: spot },
      [`GET /spots/${SPOT_ID}/comments`]: buildPageReply([]),
    },
  });
  fireEvent.press(queryPins()[0]);
  await advanceTime(500);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-01-01T14:00:00Z') }));

test.each([
  ['the poster', '@birdlines'],
  ['the time', '2 hours ago'],
  ['the place label', 'Lincoln Park, Chicago'],
  ['the coordinates', '41.92110° N, 87.63395° W'],
])('the sheet shows %s', async (_name, text) => {
  await openSheet();

  expect(await screen.findByText(text)).toBeVisible();
});

test.each([
  { width: 1000, height: 2000, aspectRatio: 4 / 5 },
  { width: 1600, height: 1200, aspectRatio: 4 / 3 },
  { width: 2000, height: 500, aspectRatio: 16 / 9 },
])(
  'media of $width×$height px gets a frame of $aspectRatio',
  async ({ aspectRatio, ...size }) => {
    await openSheet(buildSpot(size));

    expect(await screen.findByTestId('spot-media')).toHaveStyle({
      aspectRatio,
    });
  },
);

test("the comment field avoids the keyboard inside the sheet's modal, outside the list", async () => {
  await openSheet();
  const ancestorTypes = [];

  let node = await screen.findByLabelText('Add a comment');
  for (; node.type !== Modal; node = node.parent) {
    ancestorTypes.push(node.type);
  }

  expect(ancestorTypes).toContain(KeyboardAvoidingView);
  expect(ancestorTypes).not.toContain(FlatList);
});
