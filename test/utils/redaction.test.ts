import { redactError } from '../../src/utils/redaction';

test.each([
  ['header Bearer abc.def', 'header [redacted]'],
  ['token=eyJhbGciOi.eyJzdWIi.Sfl-Kx_w', 'token=[redacted]'],
  ['refused "Ana+x@example.com"', 'refused "[redacted]"'],
  ['refused ana%40example.com', 'refused [redacted]'],
  ['code 481000 is wrong', 'code [redacted] is wrong'],
  ['{"lat":41.92,"lng":-87.63395}', '{"lat":[redacted],"lng":[redacted]}'],
  ['GET /spots?geohashes=dp3wm failed', 'GET /spots[redacted] failed'],
  ['HTTP status 503 after 15000 ms', 'HTTP status 503 after 15000 ms'],
])('the message %s becomes %s', (message, expectedMessage) => {
  expect(redactError(new Error(message)).message).toBe(expectedMessage);
});

test('the stack loses the private value and keeps its frames', () => {
  const error = new TypeError('bad ana@example.com');
  error.stack = 'TypeError: bad ana@example.com\n at render (bundle:1:481000)';

  expect(redactError(error).stack).toBe(
    'TypeError: bad [redacted]\n at render (bundle:1:481000)',
  );
});

test("an error's other properties are omitted", () => {
  const error = Object.assign(new Error('failed'), { config: { token: 'x' } });

  expect(redactError(error)).not.toHaveProperty('config');
});

test('a thrown string is redacted too', () => {
  expect(redactError('ana@example.com').message).toBe('[redacted]');
});
