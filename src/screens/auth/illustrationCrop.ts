const IMAGE_ASPECT_RATIO = 1170 / 1260;
const STATUS_BAR_MARGIN = 6;

/** The vertical extents of the image's pins, as fractions of its height. */
const UPPER_PINS = { top: 0.16, bottom: 0.49 };
const LOWER_PIN = { top: 0.56, bottom: 0.75 };

interface AvailableArea {
  width: number;
  height: number;
  topInset: number;
}

interface IllustrationCrop {
  imageHeight: number;
  topCrop: number;
  visibleHeight: number;
}

/** Crops the sign-in image so that no pin is cut or lies under the status bar. */
export function computeIllustrationCrop({
  width,
  height,
  topInset,
}: AvailableArea): IllustrationCrop {
  const imageHeight = Math.max(height, width / IMAGE_ASPECT_RATIO);
  const maxTopCrop =
    imageHeight * UPPER_PINS.top - topInset - STATUS_BAR_MARGIN;
  const topCrop = Math.max(0, Math.min(imageHeight - height, maxTopCrop));
  const toOffset = (fraction: number): number =>
    fraction * imageHeight - topCrop;

  let visibleHeight = height;
  if (height < toOffset(UPPER_PINS.bottom)) {
    visibleHeight = 0;
  } else if (height < toOffset(LOWER_PIN.bottom)) {
    visibleHeight = Math.min(height, toOffset(LOWER_PIN.top));
  }
  return { imageHeight, topCrop, visibleHeight };
}
