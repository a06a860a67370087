import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { verifySocialCredential } from '../../../api/auth';
import { AppText } from '../../../components/AppText';
import { useDevice } from '../../../device/DeviceContext';
import type { SocialProvider } from '../../../device/system';
import { useTheme } from '../../../styles/useTheme';
import { useCompleteSignIn } from '../hooks/useCompleteSignIn';
import { SignInError } from './SignInError';
import { SocialButton } from './SocialButton';

/** Below this window height, stacked buttons would leave no room for the illustration. */
const MIN_HEIGHT_FOR_STACKING = 760;

/** A button for each provider that the build is configured for. */
export function SocialSignIn(): ReactElement | null {
  const { tw } = useTheme();
  const { height } = useWindowDimensions();
  const { socialSignIn } = useDevice();
  const completeSignIn = useCompleteSignIn();

  const signingIn = useMutation({
    mutationFn: async (provider: SocialProvider) => {
      const credential = await socialSignIn.signIn(provider);
      if (credential) {
        completeSignIn(await verifySocialCredential(credential));
      }
    },
  });

  if (socialSignIn.providers.length === 0) {
    return null;
  }
  const isLogoOnly =
    socialSignIn.providers.length > 1 && height < MIN_HEIGHT_FOR_STACKING;
  return (
    <View style={tw`gap-2.5 -mt-1.5`}>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`flex-1 h-px bg-border`} />
        <AppText variant="caption" color="foreground-muted">
          or
        </AppText>
        <View style={tw`flex-1 h-px bg-border`} />
      </View>
      {signingIn.isError && <SignInError error={signingIn.error} />}
      <View
        style={isLogoOnly ? tw`flex-row justify-center gap-4` : tw`gap-2.5`}
      >
        {socialSignIn.providers.map(provider => (
          <SocialButton
            key={provider}
            provider={provider}
            isLogoOnly={isLogoOnly}
            isLoading={signingIn.isPending && signingIn.variables === provider}
            disabled={signingIn.isPending}
            onPress={() => signingIn.mutate(provider)}
          />
        ))}
      </View>
    </View>
  );
}
