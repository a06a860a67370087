import { buildSpotLink, parseSpotLink } from '../../src/utils/links';
import { API_BASE_URL, SPOT_ID } from '../support/builders';

test.each([
  buildSpotLink(SPOT_ID),
  `${API_BASE_URL}/s/${SPOT_ID}`,
  `${API_BASE_URL}/s/${SPOT_ID}?utm_source=chat`,
  `${API_BASE_URL}/s/${SPOT_ID}).`,
])('%s names the spot', url => {
  expect(parseSpotLink(url, API_BASE_URL)).toBe(SPOT_ID);
});

test.each([
  `${API_BASE_URL}.other.example/s/${SPOT_ID}`,
  `${API_BASE_URL}/terms`,
  'hereabouts://s/../me',
])('%s names no spot', url => {
  expect(parseSpotLink(url, API_BASE_URL)).toBeNull();
});
