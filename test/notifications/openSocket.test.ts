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
