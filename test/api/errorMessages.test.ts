import fs from 'node:fs';
import path from 'node:path';
import { describeError } from '../../src/api/errorMessages';
import { ApiError } from '../../src/api/errors';

const SERVER_DIRECTORY = path.join(__dirname, '../../server/hereabouts');

/** Their errors go to the operator's terminal or to an HTML page. */
const NON_API_MODULES = /^(web\/|moderation\/(actions|commands)\.py)/;
const NON_API_CODES = ['export_expired', 'export_not_found'];

function readServerFile(name) {
  return fs.readFileSync(path.join(SERVER_DIRECTORY, name), 'utf8');
}

function findMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

const serverSource = fs
  .readdirSync(SERVER_DIRECTORY, { recursive: true })
  .filter(name => name.endsWith('.py') && !NON_API_MODULES.test(name))
  .map(readServerFile)
  .join('\n');

const errorCodes = new Set([
  ...findMatches(serverSource, /\b(?!429)[45]\d\d[,:]\s+"([a-z_]+)"/g),
  ...findMatches(serverSource, /NotFoundError\("(\w+)"/g).map(
    name => `${name}_not_found`,
  ),
]);
NON_API_CODES.forEach(code => errorCodes.delete(code));

const limitNames = findMatches(
  readServerFile('settings.py'),
  /(\w+): RateLimitNotation =/g,
);

function describeCode(status, code, fields = undefined) {
  return describeError(new ApiError(status, { code, message: code, fields }));
}

test("the scan finds the server's codes and limits", () => {
  expect([...errorCodes]).toEqual(
    expect.arrayContaining(['handle_taken', 'spot_not_found']),
  );
  expect(limitNames).toContain('exports');
});

test.each([...errorCodes])('code %s has its own message', code => {
  expect(describeCode(422, code)).not.toBe(describeCode(422, 'unknown'));
});

test.each(limitNames)('limit %s has its own message', limit => {
  expect(describeCode(429, 'rate_limited', { limit })).not.toBe(
    describeCode(429, 'rate_limited'),
  );
});
