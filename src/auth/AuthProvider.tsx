import {
  useCallback,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { QueryProvider } from '../api/QueryProvider';
import { revokeToken } from '../api/auth';
import { setApiCredentials } from '../api/client';
import { useDevice } from '../device/DeviceContext';
import { useAppDispatch } from '../store/hooks';
import { signedOut } from '../store/signedOut';
import { AuthContext, type Auth } from './AuthContext';
import { saveSession, type Session } from './session';

interface AuthProviderProps {
  initialSession: Session | null;
  children: ReactNode;
}

export function AuthProvider({
  initialSession,
  children,
}: AuthProviderProps): ReactElement {
  const { crashReporting, localNotifications, secureStorage } = useDevice();
  const dispatch = useAppDispatch();
  const [session, setSession] = useState(initialSession);
  const [isSessionExpired, setIsSessionExpired] = useState(false);

  const replaceSession = useCallback(
    (nextSession: Session | null) => {
      setSession(nextSession);
      setIsSessionExpired(false);
      saveSession(secureStorage, nextSession).catch(crashReporting.recordError);
    },
    [crashReporting, secureStorage],
  );

  const endSession = useCallback(() => {
    replaceSession(null);
    dispatch(signedOut());
    localNotifications.cancelAll().catch(crashReporting.recordError);
  }, [crashReporting, dispatch, localNotifications, replaceSession]);

  // A layout effect runs before the children's effects, which make the first requests.
  useLayoutEffect(() => {
    setApiCredentials(
      session && {
        token: session.token,
        onUnauthorized: () => {
          endSession();
          setIsSessionExpired(true);
        },
      },
    );
  }, [endSession, session]);

  const auth = useMemo<Auth>(
    () => ({
      session,
      isSessionExpired,
      startSession: replaceSession,
      endSession,
      signOut: () => {
        // Offline, the token stays valid until it expires, but no device holds it.
        revokeToken().catch(() => {});
        endSession();
      },
    }),
    [endSession, isSessionExpired, replaceSession, session],
  );

  return (
    <AuthContext value={auth}>
      <QueryProvider userId={session?.userId ?? null}>{children}</QueryProvider>
    </AuthContext>
  );
}
