import type { Schemas } from '../../../api/types';
import { useAuth } from '../../../auth/AuthContext';

export function useCompleteSignIn(): (signIn: Schemas['SignIn']) => void {
  const { startSession } = useAuth();
  return ({ token, user }) => startSession({ token, userId: user?.id ?? null });
}
