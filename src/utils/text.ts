/** The length that the server validates: Unicode code points, after trimming. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(word => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

export function normalizeHandle(input: string): string {
  return input.trim().replace(/^@/, '').toLowerCase();
}

/** Wraps users' text in Unicode isolates, so that right-to-left text cannot reorder its neighbours. */
export function isolateDirection(text: string): string {
  return `\u2068${text}\u2069`;
}
