import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../styles/theme';
import { useTheme } from '../styles/useTheme';

export function Spinner({
  color = 'foreground-muted',
}: {
  color?: ColorName;
}): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Loading" color={colors[color]} />;
}
