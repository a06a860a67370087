import { expect } from '@playwright/test';
import type { LocalNotification } from '../../src/device/system';
import type { Member } from './members';
import type { Phone } from './phone';

/** The server's Socket.IO CONNECT packet. It follows the socket's entry into the member's room. */
const CONNECT_PACKET_PREFIX = '40';

/** Resolves once the socket is connected, because the server does not replay an earlier push. */
export async function launchPushRecipient(
  phone: Phone,
  member: Member,
): Promise<void> {
  let isConnected = false;
  phone.page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => {
      isConnected ||= String(payload).startsWith(CONNECT_PACKET_PREFIX);
    }),
  );
  await phone.launch({ member });
  await expect.poll(() => isConnected, 'socket connection').toBe(true);
}

/** Waits for at least one. It reads the device log, because the banner disappears after a timeout. */
export async function waitForLocalNotifications(
  phone: Phone,
): Promise<LocalNotification[]> {
  const listNotifications = async (): Promise<LocalNotification[]> =>
    (await phone.readLog()).notifications;
  await expect.poll(listNotifications, 'local notifications').not.toEqual([]);
  return listNotifications();
}
