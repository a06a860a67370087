import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAuth } from '../../auth/AuthContext';
import { AppText } from '../../components/AppText';
import { FieldMessage } from '../../components/FieldMessage';
import { Screen } from '../../components/Screen';
import { useTheme } from '../../styles/useTheme';
import { EmailForm } from './components/EmailForm';
import { LegalLinks } from './components/LegalLinks';
import { SignInIllustration } from './components/SignInIllustration';
import { SocialSignIn } from './components/SocialSignIn';

export function SignInScreen(): ReactElement {
  const { tw } = useTheme();
  const { isSessionExpired } = useAuth();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <Screen isFullBleed>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={[tw`grow`, { paddingBottom: insets.bottom }]}
      >
        <SignInIllustration />
        <View style={tw`px-5 gap-4`}>
          <View style={tw`gap-1`}>
            <AppText
              role="heading"
              variant="title"
              style={tw`text-[34px] leading-[40px]`}
            >
              Hereabouts
            </AppText>
            <AppText color="foreground-muted">
              Real photos and videos, pinned right where they happened.
            </AppText>
          </View>
          {isSessionExpired && (
            <FieldMessage text="You were signed out. Sign in again to continue." />
          )}
          <EmailForm />
          <SocialSignIn />
          <View>
            <AppText
              variant="caption"
              color="foreground-muted"
              style={tw`text-center -mb-2`}
            >
              Free. No ads. No ranking.
            </AppText>
            <LegalLinks />
          </View>
        </View>
      </ScrollView>
      {/* Only the illustration belongs under the status bar. */}
      {isScrolled && (
        <View
          style={tw.style('absolute top-0 w-full bg-surface', {
            height: insets.top,
          })}
        />
      )}
    </Screen>
  );
}
