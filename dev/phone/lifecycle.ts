/** React Native for Web derives `AppState` from the document's visibility. */
export function setForeground(isForeground: boolean): void {
  Object.defineProperty(document, 'visibilityState', {
    configurable: true,
    value: isForeground ? 'visible' : 'hidden',
  });
  document.dispatchEvent(new Event('visibilitychange'));
}
