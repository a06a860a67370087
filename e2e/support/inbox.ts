import { expect } from '@playwright/test';
import fs from 'node:fs';
import path from 'node:path';
import { findCode, parseJsonLines, type Mail } from '../../dev/mail';
import { STATE_DIRECTORY } from './environment';

const INBOX_PATH = path.join(STATE_DIRECTORY, 'inbox.jsonl');
const PUSHES_PATH = path.join(STATE_DIRECTORY, 'pushes.jsonl');

export interface Push {
  userId: string;
  payload: Record<string, unknown>;
}

const usedCodes = new Set<string>();

export function clearInboxAndPushes(): void {
  fs.writeFileSync(INBOX_PATH, '');
  fs.writeFileSync(PUSHES_PATH, '');
  usedCodes.clear();
}

/** Oldest first. */
export function readMail(address: string): Mail[] {
  return parseJsonLines<Mail>(fs.readFileSync(INBOX_PATH, 'utf8')).filter(
    mail => mail.to === address,
  );
}

/** Oldest first. */
export function readPushes(userId: string): Push[] {
  return parseJsonLines<Push>(fs.readFileSync(PUSHES_PATH, 'utf8')).filter(
    push => push.userId === userId,
  );
}

/** Waits for a code to `address` that no earlier call has returned. */
export async function waitForCode(address: string): Promise<string> {
  const findNewCode = (): string =>
    readMail(address)
      .map(findCode)
      .findLast(code => code && !usedCodes.has(code)) ?? '';
  await expect.poll(findNewCode, `code sent to ${address}`).not.toBe('');
  const code = findNewCode();
  usedCodes.add(code);
  return code;
}
