import type { EdgeInsets } from 'react-native-safe-area-context';
import { createElement } from './createElement';

const NOTCHED_PHONE_MIN_HEIGHT = 780;
const MASK_SCALE = 3;

export function getSafeAreaInsets(): EdgeInsets {
  return window.innerHeight >= NOTCHED_PHONE_MIN_HEIGHT
    ? { top: 50, right: 0, bottom: 34, left: 0 }
    : { top: 20, right: 0, bottom: 0, left: 0 };
}

/** The clock, signal and battery, as a CSS mask image. */
function drawStatusBarMask(height: number): string {
  const width = window.innerWidth;
  const canvas = createElement('canvas', {
    width: width * MASK_SCALE,
    height: height * MASK_SCALE,
  });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  const [margin, fontSize] = height > 20 ? [34, 16] : [8, 13];
  if (context) {
    context.scale(MASK_SCALE, MASK_SCALE);
    context.textBaseline = 'middle';
    context.font = `${fontSize}px Inter-SemiBold`;
    context.fillText('9:41', margin, height * 0.56);
    context.translate(width - margin - 68, height * 0.56 - 6);
    context.fill(
      new Path2D(
        'M0 8h3v3H0zM4.5 6h3v5h-3zM9 3h3v8H9zM13.5 0h3v11h-3z' +
          'M30.5 11.5 22.5 3a11.5 11.5 0 0 1 16 0z' +
          'M47 0h15a3 3 0 0 1 3 3v5a3 3 0 0 1-3 3H47a3 3 0 0 1-3-3V3a3 3 0 0 1 3-3zM66 3.5h2v4h-2z',
      ),
    );
  }
  return `url(${canvas.toDataURL()})`;
}

export function drawSystemBars(insets: EdgeInsets): void {
  document.body.style.setProperty('--top-inset', `${insets.top}px`);
  const statusBar = createElement('div', { className: 'status-bar' });
  statusBar.style.maskImage = drawStatusBarMask(insets.top);
  document.body.append(statusBar);
  if (insets.bottom > 0) {
    document.body.append(createElement('div', { className: 'home-indicator' }));
  }
}
