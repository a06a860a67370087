import type { ReactElement } from 'react';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';

export function TabTitle({ text }: { text: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <AppText role="heading" variant="title" style={tw`px-5 pt-3 pb-2`}>
      {text}
    </AppText>
  );
}
