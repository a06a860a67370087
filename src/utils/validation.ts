import { HANDLE_MAX_LENGTH, HANDLE_MIN_LENGTH } from '../config/limits';
import { formatQuantity } from './format';
import { countCharacters, normalizeHandle } from './text';

/** Each function returns the message for users, or undefined if the input is valid. */

export function findHandleError(input: string): string | undefined {
  const handle = normalizeHandle(input);
  if (/[^a-z0-9_.]/.test(handle)) {
    return 'Use only letters a–z, numbers, dots and underscores.';
  }
  if (handle.length < HANDLE_MIN_LENGTH || handle.length > HANDLE_MAX_LENGTH) {
    return `Use ${HANDLE_MIN_LENGTH} to ${HANDLE_MAX_LENGTH} characters.`;
  }
  return undefined;
}

export function findLengthError(
  text: string,
  maxLength: number,
): string | undefined {
  const excess = countCharacters(text) - maxLength;
  return excess > 0
    ? `That's ${formatQuantity(excess, 'character')} too long.`
    : undefined;
}
