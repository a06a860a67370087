import type { BrowserContext } from '@playwright/test';

/** The browser logs every 4xx response, although the app handles it and a phone logs nothing. */
const CLIENT_ERROR_RESPONSE = /^Failed to load resource: .* status of 4\d\d/;

/** twrnc only warns, and drops the style. */
const INVALID_CLASS_WARNING = /unknown or invalid utility/;

const REACT_NATIVE_WEB_ERRORS = [
  // Its TouchableWithoutFeedback, which react-native-modal renders, reads `element.ref`.
  /^Accessing element\.ref was removed in React 19/,
  // Its Animated passes `collapsable` to the SVG elements of react-native-progress.
  /^Received `%s` for a non-boolean attribute[^]* collapsable /,
];

/** Collects console errors and uncaught exceptions. */
export class ConsoleErrors {
  private readonly messages: string[] = [];
  private readonly allowedPatterns = [
    CLIENT_ERROR_RESPONSE,
    ...REACT_NATIVE_WEB_ERRORS,
  ];

  watch(context: BrowserContext): void {
    context.on('console', message => {
      if (
        message.type() === 'error' ||
        INVALID_CLASS_WARNING.test(message.text())
      ) {
        this.messages.push(`${message.text()} (${message.location().url})`);
      }
    });
    context.on('weberror', webError => {
      const { stack, message } = webError.error();
      this.messages.push(stack || message);
    });
  }

  /** For an error that the test causes on purpose. */
  allow(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  listUnexpected(): string[] {
    return this.messages.filter(
      message => !this.allowedPatterns.some(pattern => pattern.test(message)),
    );
  }
}
