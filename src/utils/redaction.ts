const PRIVATE_VALUE_PATTERNS = [
  // A URL's query string holds geohashes, bounds, search text or a signature.
  /\?[^\s"']+=[^\s"']*/g,
  /Bearer\s+\S+/gi,
  // A JSON Web Token.
  /eyJ[\w.-]+/g,
  // An e-mail address, also percent-encoded.
  /[^\s"'<>=,]+(@|%40)[^\s"'<>,]+/g,
  // A latitude or a longitude.
  /-?\b\d{1,3}\.\d{2,}/g,
  // A sign-in code.
  /\b\d{6}\b/g,
];

function redactText(text: string): string {
  return PRIVATE_VALUE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '[redacted]'),
    text,
  );
}

/**
 * Copies the name, message and stack of `thrownValue`, without tokens, codes, e-mail addresses
 * and coordinates. Other properties, such as a request's headers, are left behind.
 */
export function redactError(thrownValue: unknown): Error {
  const { name, message, stack } =
    thrownValue instanceof Error ? thrownValue : new Error(String(thrownValue));
  const error = new Error(redactText(message));
  error.name = name;
  // The frames stay intact: their bytecode offsets resemble sign-in codes.
  error.stack = stack?.replace(message, () => error.message);
  return error;
}
