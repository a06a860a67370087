import { focusManager } from '@tanstack/react-query';
import { openSocket } from '../../src/notifications/openSocket';
import { getLatestSocket } from '../fakes/socket';

function openRefusedSocket() {
  const closeSocket = openSocket('https://hereabouts.example', 'token', {
    onConnect: jest.fn(),
    onUnauthorized: jest.fn(),
    onNotification: jest.fn(),
    onPush: jest.fn(),
    onReactionUpdate: jest.fn(),
  });
  const socket = getLatestSocket();
  socket.active = false;
  socket.receive('connect_error', new Error('service_unavailable'));
  return { socket, closeSocket };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a refused connection is retried with a doubling delay', () => {
  const { socket } = openRefusedSocket();
  jest.advanceTimersByTime(1000);
  expect(socket.connect).toHaveBeenCalledTimes(1);

  socket.receive('connect_error', new Error('service_unavailable'));
  jest.advanceTimersByTime(1999);
  expect(socket.connect).toHaveBeenCalledTimes(1);

  jest.advanceTimersByTime(1);
  expect(socket.connect).toHaveBeenCalledTimes(2);
});

test('closing cancels the retry', () => {
  const { socket, closeSocket } = openRefusedSocket();

  closeSocket();
  jest.runAllTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});

test.each([
  [false, 1],
  [true, 0],
])(
  'a return to the foreground with connected = %s makes %i immediate attempts',
  (isConnected, expectedCount) => {
    const { socket } = openRefusedSocket();
    socket.connected = isConnected;

    focusManager.setFocused(false);
    focusManager.setFocused(true);

    expect(socket.connect).toHaveBeenCalledTimes(expectedCount);
  },
);
