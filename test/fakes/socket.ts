import { EventEmitter } from 'node:events';

/** Stands in for `socket.io-client`, so that no test opens a connection. */
export const io = jest.fn(() => {
  const emitter = new EventEmitter();
  return {
    active: true,
    on: (event, listener) => emitter.on(event, listener),
    off: () => emitter.removeAllListeners(),
    connect: jest.fn(),
    disconnect: jest.fn(),
    /** Delivers an event from the server or the transport. */
    receive: (event, payload = undefined) => emitter.emit(event, payload),
  };
});

export function getLatestSocket() {
  return io.mock.results.at(-1).value;
}
