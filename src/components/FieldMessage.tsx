import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONE_COLORS = {
  error: 'danger',
  hint: 'foreground-muted',
  success: 'success',
} as const;

export interface FieldMessageProps {
  text: string;
  tone?: keyof typeof TONE_COLORS;
}

/** A line below a field or a form. Errors and confirmations are announced. */
export function FieldMessage({
  text,
  tone = 'error',
}: FieldMessageProps): ReactElement {
  const { tw } = useTheme();
  useAnnouncement(tone === 'hint' ? null : text);
  return (
    <View style={tw`flex-row gap-1.5 px-1`}>
      {tone === 'error' && (
        <Icon name="alert-circle-outline" size={18} color="danger" />
      )}
      <AppText
        variant="caption"
        color={TONE_COLORS[tone]}
        style={tw`flex-1 min-w-0`}
      >
        {text}
      </AppText>
    </View>
  );
}
