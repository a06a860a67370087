import { focusManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import type { Schemas } from '../api/types';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

interface ServerEvents {
  'notification:new'(notification: Schemas['Notification']): void;
  'push:new'(notification: Schemas['Notification']): void;
  'reaction:update'(update: Schemas['ReactionUpdate']): void;
}

interface SocketHandlers {
  onConnect(): void;
  onUnauthorized(): void;
  onNotification: ServerEvents['notification:new'];
  onPush: ServerEvents['push:new'];
  onReactionUpdate: ServerEvents['reaction:update'];
}

/** Keeps a connection open, reconnecting with backoff. Returns the function that closes it. */
export function openSocket(
  url: string,
  token: string,
  handlers: SocketHandlers,
): () => void {
  const socket: Socket<ServerEvents> = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: MIN_RETRY_DELAY_MS,
    reconnectionDelayMax: MAX_RETRY_DELAY_MS,
  });
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO reconnects after a transport failure, but not after the server refuses or disconnects it.
  function retryIfInactive(): void {
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  socket.on('connect', () => {
    retryDelayMs = MIN_RETRY_DELAY_MS;
    handlers.onConnect();
  });
  socket.on('connect_error', error =>
    error.message === 'unauthorized'
      ? handlers.onUnauthorized()
      : retryIfInactive(),
  );
  socket.on('disconnect', retryIfInactive);
  socket.on('notification:new', handlers.onNotification);
  socket.on('push:new', handlers.onPush);
  socket.on('reaction:update', handlers.onReactionUpdate);

  // The backoff grows while the app is in the background, so returning to it reconnects at once.
  const unsubscribeFromFocus = focusManager.subscribe(isForeground => {
    if (isForeground && !socket.connected) {
      clearTimeout(retryTimer);
      socket.disconnect();
      socket.connect();
    }
  });

  return () => {
    unsubscribeFromFocus();
    socket.off();
    socket.disconnect();
    clearTimeout(retryTimer);
  };
}
