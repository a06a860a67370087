import type { Page } from '@playwright/test';

// Playwright sends each function's source to the page, so none may use anything outside its body.

function findSmallTargets(): string[] {
  const MIN_TARGET_SIZE = 44;
  const controls = document.querySelectorAll<HTMLElement>(
    'button, input, textarea, [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]',
  );
  return [...controls]
    .filter(control => control.checkVisibility())
    .filter(
      ({ offsetWidth, offsetHeight }) =>
        Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE,
    )
    .map(
      ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
        `"${ariaLabel ?? textContent}" measures ${offsetWidth}×${offsetHeight} pt`,
    );
}

function findUnreadableWords(): string[] {
  /** A longer word, such as a handle or an address, may not fit on any line. */
  const MAX_UNBROKEN_LENGTH = 13;
  const TOLERANCE_PT = 2;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ] as const;

  /** True if an ancestor hides part of `box`, and neither scrolling nor an ellipsis accounts for it. */
  function isClipped(
    box: DOMRect,
    element: Element | null,
    axis: (typeof AXES)[number],
  ): boolean {
    if (!element) {
      return false;
    }
    const style = getComputedStyle(element);
    const frame = element.getBoundingClientRect();
    if (style.textOverflow === 'ellipsis') {
      return false;
    }
    if (['auto', 'scroll'].includes(style[axis.overflow])) {
      const isCollapsed =
        frame[axis.end] - frame[axis.start] < box[axis.end] - box[axis.start];
      return isCollapsed || isClipped(frame, element.parentElement, axis);
    }
    const isOutside =
      box[axis.start] < frame[axis.start] - TOLERANCE_PT ||
      box[axis.end] > frame[axis.end] + TOLERANCE_PT;
    return (
      (isOutside && style[axis.overflow] !== 'visible') ||
      isClipped(box, element.parentElement, axis)
    );
  }

  const problems = new Set<string>();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const { parentElement, textContent } = node;
    if (
      !parentElement?.checkVisibility({ opacityProperty: true }) ||
      parentElement.closest('.maplibregl-marker, .visually-hidden')
    ) {
      continue;
    }
    for (const match of textContent?.matchAll(/[\p{L}\d@_.]+/gu) ?? []) {
      const [word] = match;
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + word.length);
      const boxes = [...range.getClientRects()];

      if (
        word.length <= MAX_UNBROKEN_LENGTH &&
        new Set(boxes.map(box => box.top)).size > 1
      ) {
        problems.add(`"${word}" is split across lines`);
      }
      if (
        boxes.some(box =>
          AXES.some(axis => isClipped(box, parentElement, axis)),
        )
      ) {
        problems.add(`"${textContent}" is cut off`);
      }
    }
  }
  return [...problems];
}

/** Describes each touch target under 44 pt, and each text that is cut off or split inside a word. */
export async function findLayoutProblems(page: Page): Promise<string[]> {
  return [
    ...(await page.evaluate(findSmallTargets)),
    ...(await page.evaluate(findUnreadableWords)),
  ];
}
