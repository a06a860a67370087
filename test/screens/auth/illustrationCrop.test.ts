import { computeIllustrationCrop } from '../../../src/screens/auth/illustrationCrop';

const SMALL_PHONE = { width: 320, topInset: 20 };

test('an image that fits is not cropped', () => {
  expect(
    computeIllustrationCrop({ width: 390, height: 420, topInset: 50 }),
  ).toEqual({ imageHeight: 420, topCrop: 0, visibleHeight: 420 });
});

test('on a small phone the highest pin stays below the status bar', () => {
  const { imageHeight, topCrop } = computeIllustrationCrop({
    ...SMALL_PHONE,
    height: 185,
  });

  expect((200 / 1260) * imageHeight - topCrop).toBeGreaterThan(20);
});

test('the image ends above a pin that would be cut', () => {
  const { visibleHeight } = computeIllustrationCrop({
    ...SMALL_PHONE,
    height: 185,
  });

  expect(visibleHeight).toBeCloseTo(164, 0);
});

test('the image is hidden when the keyboard leaves no room for a pin', () => {
  const { visibleHeight } = computeIllustrationCrop({
    ...SMALL_PHONE,
    height: 44,
  });

  expect(visibleHeight).toBe(0);
});
