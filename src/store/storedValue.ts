import type { KeyValueStorage } from '../device/system';

/** Raising this requires a migration in `readStoredValue` for every released version. */
const FORMAT_VERSION = 1;

/** Throws for an unknown version, so that the caller never overwrites data that it cannot read. */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | undefined> {
  const text = await storage.getItem(key);
  if (text === null) {
    return undefined;
  }
  const { version, value } = JSON.parse(text);
  if (version !== FORMAT_VERSION) {
    throw new Error(
      `Stored value ${key} has format version ${version}, expected ${FORMAT_VERSION}`,
    );
  }
  return value;
}

export function writeStoredValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  return storage.setItem(
    key,
    JSON.stringify({ version: FORMAT_VERSION, value }),
  );
}
