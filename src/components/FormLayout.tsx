import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../styles/useTheme';

interface FormLayoutProps {
  /** Sits at the bottom of the screen, or after the fields when they need all of the height. */
  footer: ReactNode;
  children: ReactNode;
}

export function FormLayout({
  footer,
  children,
}: FormLayoutProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        tw`grow justify-between gap-6 px-5 pt-2`,
        { paddingBottom: Math.max(insets.bottom, 16) },
      ]}
    >
      <View style={tw`gap-4`}>{children}</View>
      <View style={tw`gap-2`}>{footer}</View>
    </ScrollView>
  );
}
