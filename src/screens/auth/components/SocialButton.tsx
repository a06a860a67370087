import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import type { SocialProvider } from '../../../device/system';
import { SIGN_IN_BUTTON_COLORS } from '../../../styles/brandColors';
import { useTheme } from '../../../styles/useTheme';
import { AppleLogo, GoogleLogo } from './ProviderLogos';

const LABELS = { apple: 'Continue with Apple', google: 'Continue with Google' };

interface SocialButtonProps extends TouchableProps {
  provider: SocialProvider;
  /** The providers allow the full label or a square with the logo, but not the bare name. */
  isLogoOnly: boolean;
  isLoading: boolean;
}

export function SocialButton({
  provider,
  isLogoOnly,
  isLoading,
  ...touchableProps
}: SocialButtonProps): ReactElement {
  const { tw, colorScheme } = useTheme();
  const { fill, stroke, text } = SIGN_IN_BUTTON_COLORS[provider][colorScheme];
  const logo =
    provider === 'apple' ? <AppleLogo color={text} /> : <GoogleLogo />;
  return (
    <Touchable
      aria-label={LABELS[provider]}
      aria-busy={isLoading}
      style={[
        tw.style(
          'flex-row items-center justify-center gap-2.5 min-h-13 rounded-control border',
          isLogoOnly ? 'w-13' : 'px-4 py-2',
        ),
        { backgroundColor: fill, borderColor: stroke },
      ]}
      {...touchableProps}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={text} /> : logo}
      {!isLogoOnly && (
        <AppText weight="semibold" style={[tw`shrink`, { color: text }]}>
          {LABELS[provider]}
        </AppText>
      )}
    </Touchable>
  );
}
