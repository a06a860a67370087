import type { ReactElement } from 'react';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { Stack, STACK_OPTIONS } from './Stack';

export function OnboardingStack({
  isSignedIn,
}: {
  isSignedIn: boolean;
}): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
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
