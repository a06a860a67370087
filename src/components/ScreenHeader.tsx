import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Keeps the longest fixed title whole on a 320 pt screen. */
const TITLE_MAX_FONT_SCALE = 1.35;

interface ScreenHeaderProps {
  title?: string;
  trailing?: ReactNode;
}

/** The bar of a pushed screen: Back, a centred title and an optional action. */
export function ScreenHeader({
  title,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { tw } = useTheme();
  const navigation = useNavigation();
  return (
    <View style={tw`flex-row items-center min-h-13 px-2`}>
      <IconButton
        icon="chevron-left"
        iconSize={32}
        label="Back"
        onPress={() => navigation.goBack()}
      />
      <View style={tw`flex-1 items-center`}>
        {title && (
          <AppText
            role="heading"
            variant="subheading"
            numberOfLines={1}
            maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={tw`min-w-11`}>{trailing}</View>
    </View>
  );
}
