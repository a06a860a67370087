import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';

/** Sets the status bar's contrast while the screen has focus, for content that ignores the theme. */
export function FocusedStatusBar({
  isOverDarkContent,
}: {
  isOverDarkContent: boolean;
}): ReactElement | null {
  return useIsFocused() ? (
    <StatusBar
      barStyle={isOverDarkContent ? 'light-content' : 'dark-content'}
    />
  ) : null;
}
