import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildErrorReply } from '../../fakes/server';
import { API_BASE_URL, buildOwnUser } from '../../support/builders';
import { pressButton } from '../../support/interactions';
import { renderSettings } from '../../support/settings';

beforeEach(() => jest.useFakeTimers());

async function requestExport(reply) {
  await renderSettings({ routes: { 'POST /me/export': reply } });
  await pressButton('Download my data');
  await pressButton('E-mail me a link');
}

test.each([
  ['Terms and community rules', '/terms'],
  ['Privacy policy', '/privacy'],
  ['Contact us', '/contact'],
])('%s opens %s', async (name, path) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderSettings();

  fireEvent.press(screen.getByRole('link', { name }));

  expect(openUrl).toHaveBeenLastCalledWith(API_BASE_URL + path);
});

test('a requested export names the address that gets the link', async () => {
  await requestExport({ status: 202 });

  expect(screen.getByText(/e-mail a link to ana@example.com/)).toBeVisible();
});

test('a second export in a day says when the next is possible', async () => {
  await requestExport({
    ...buildErrorReply(429, 'rate_limited', { limit: 'exports' }),
    headers: { 'retry-after': '18000' },
  });

  expect(screen.getByText(/once a day. Try again in 5 hours/)).toBeVisible();
});

test('an account without an address is sent to the contact page', async () => {
  await renderSettings({
    routes: { 'GET /me': { data: buildOwnUser({ email: null }) } },
  });

  await pressButton('Download my data');

  expect(screen.getByRole('button', { name: 'Contact us' })).toBeVisible();
});
