import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { useTheme } from '../styles/useTheme';

/** Holds an empty, error or loading state outside a list, which large text can make taller than the screen. */
export function ScrollableState({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { tw } = useTheme();
  const bottomInset = useBottomInset();
  return (
    <ScrollView
      contentContainerStyle={[tw`grow`, { paddingBottom: bottomInset }]}
    >
      {children}
    </ScrollView>
  );
}
