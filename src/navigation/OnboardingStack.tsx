import type { ReactElement } from 'react';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { Stack, useStackOptions } from './Stack';

export function OnboardingStack({
  isSignedIn,
}: {
  isSignedIn: boolean;
}): ReactElement {
  const stackOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      {isSignedIn ? (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
