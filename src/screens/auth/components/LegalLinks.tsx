import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useOpenPage } from '../../../hooks/useOpenPage';
import { useTheme } from '../../../styles/useTheme';

const PAGES = [
  { label: 'Terms', path: '/terms' },
  { label: 'Privacy', path: '/privacy' },
  { label: 'Contact', path: '/contact' },
] as const;

export function LegalLinks(): ReactElement {
  const { tw } = useTheme();
  const openPage = useOpenPage();
  return (
    <View style={tw`flex-row flex-wrap justify-center`}>
      {PAGES.map(({ label, path }) => (
        <Touchable
          key={path}
          role="link"
          onPress={() => openPage(path)}
          style={tw`min-h-11 px-2.5 justify-center`}
        >
          <AppText
            variant="caption"
            color="foreground-muted"
            style={tw`underline`}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
