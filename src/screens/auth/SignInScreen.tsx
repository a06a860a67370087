import { useState, type ReactElement } from 'react';
import { Image, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAuth } from '../../auth/AuthContext';
import { AppText } from '../../components/AppText';
import { FieldMessage } from '../../components/FieldMessage';
import { Screen } from '../../components/Screen';
import { useTheme } from '../../styles/useTheme';
import { EmailForm } from './components/EmailForm';
import { LegalLinks } from './components/LegalLinks';
import darkHeader from './images/header-dark.jpg';
import lightHeader from './images/header-light.jpg';

const HEADER_ASPECT_RATIO = 1170 / 1260;

export function SignInScreen(): ReactElement {
  const { tw, colorScheme } = useTheme();
  const { isSessionExpired } = useAuth();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [headerHeight, setHeaderHeight] = useState(0);
  const imageHeight = Math.max(headerHeight, width / HEADER_ASPECT_RATIO);

  return (
    <Screen isFullBleed>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[tw`grow`, { paddingBottom: insets.bottom }]}
      >
        {/* The header takes the height that the form leaves, so it gives way to the keyboard. */}
        <View
          aria-hidden
          onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
          style={[tw`grow overflow-hidden`, { minHeight: insets.top + 24 }]}
        >
          <Image
            source={colorScheme === 'dark' ? darkHeader : lightHeader}
            style={[tw`absolute bottom-0 w-full`, { height: imageHeight }]}
          />
        </View>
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
          <View style={tw`pt-1`}>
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
    </Screen>
  );
}
