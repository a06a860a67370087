import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../styles/useTheme';

interface ScreenProps {
  /** Lets the content extend under the status bar. */
  isFullBleed?: boolean;
  children: ReactNode;
}

/** The surface of a screen, clear of the status bar and the keyboard. */
export function Screen({ isFullBleed, children }: ScreenProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        tw`flex-1 bg-surface`,
        !isFullBleed && { paddingTop: insets.top },
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
