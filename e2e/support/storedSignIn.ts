import type { Member } from './members';

/** The key and value that the app writes to secure storage at sign-in. */
export function serializeSignIn(member: Member): [key: string, value: string] {
  return ['signIn', JSON.stringify({ token: member.token })];
}
