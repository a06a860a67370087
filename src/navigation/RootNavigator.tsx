import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useAuth } from '../auth/AuthContext';
import { useTheme } from '../styles/useTheme';
import { MemberStack } from './MemberStack';
import { OnboardingStack } from './OnboardingStack';
import { useSpotLink } from './SpotLinkProvider';

export function RootNavigator(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const { session } = useAuth();
  const { pendingSpotId, clearPendingSpotId } = useSpotLink();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const isMember = Boolean(session?.userId);

  useEffect(() => {
    if (isReady && isMember && pendingSpotId) {
      navigationRef.dispatch(
        StackActions.push('SpotDetail', { spotId: pendingSpotId }),
      );
      clearPendingSpotId();
    }
  }, [clearPendingSpotId, isMember, isReady, navigationRef, pendingSpotId]);

  const navigationTheme = useMemo(() => {
    const base = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.surface } };
  }, [colorScheme, colors]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      {isMember ? (
        <MemberStack />
      ) : (
        <OnboardingStack isSignedIn={session !== null} />
      )}
    </NavigationContainer>
  );
}
