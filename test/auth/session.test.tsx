import { act, fireEvent, screen } from '@testing-library/react-native';
import { apiClient } from '../../src/api/client';
import { loadSession } from '../../src/auth/session';
import { createFakeDevice } from '../fakes/device';
import { buildErrorReply, NETWORK_FAILURE } from '../fakes/server';
import { renderApp } from '../support/renderApp';

beforeEach(() => jest.useFakeTimers());

test('a stored session opens the map without a network', async () => {
  const device = createFakeDevice();
  device.network.setOnline(false);

  await renderApp({ device, routes: { 'GET /me': NETWORK_FAILURE } });

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});

test('every request carries the token', async () => {
  const { server } = await renderApp();

  await act(() => apiClient.get('/me'));

  expect(server.getRequests('GET /me')[0].headers.Authorization).toBe(
    'Bearer member-token',
  );
});

test('a 401 returns to sign-in and forgets the token', async () => {
  const { device } = await renderApp({
    routes: { 'GET /notifications': buildErrorReply(401, 'unauthorized') },
  });

  expect(await screen.findByText(/You were signed out/)).toBeVisible();
  expect(await loadSession(device.secureStorage)).toBeNull();
});

test('a failure to read the stored state is reported and can be recovered from', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const device = createFakeDevice();
  const error = new Error('storage is unavailable');
  device.storage.getItem.mockRejectedValueOnce(error);
  await renderApp({ device });

  fireEvent.press(await screen.findByRole('button', { name: 'Restart' }));

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
  expect(device.crashReporting.recordError).toHaveBeenCalledWith(error);
});
