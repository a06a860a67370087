import type { KeyValueStorage } from '../device/system';
import { readStoredValue, writeStoredValue } from '../store/storedValue';

const SESSION_KEY = 'session';

export interface Session {
  token: string;
  /** Null until profile setup is complete. */
  userId: string | null;
}

export async function loadSession(
  secureStorage: KeyValueStorage,
): Promise<Session | null> {
  return (await readStoredValue<Session>(secureStorage, SESSION_KEY)) ?? null;
}

export function saveSession(
  secureStorage: KeyValueStorage,
  session: Session | null,
): Promise<void> {
  return session
    ? writeStoredValue(secureStorage, SESSION_KEY, session)
    : secureStorage.removeItem(SESSION_KEY);
}
