import { createRequiredContext } from '../utils/createRequiredContext';
import type { Session } from './session';

export interface Auth {
  session: Session | null;
  /** True when the server ended the last session, so that sign-in can say why it is shown. */
  isSessionExpired: boolean;
  startSession(session: Session): void;
  /** Forgets the token and the user's data without a request, as after account deletion. */
  endSession(): void;
  /** Revokes the token if the server is reachable, and forgets it in any case. */
  signOut(): void;
}

export const [AuthContext, useAuth] =
  createRequiredContext<Auth>('AuthContext');

/** For components that are mounted only after profile setup. */
export function useUserId(): string {
  const userId = useAuth().session?.userId;
  if (!userId) {
    throw new Error('useUserId requires a session with a profile');
  }
  return userId;
}
