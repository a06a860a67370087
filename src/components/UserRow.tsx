import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { User } from '../api/users';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Touchable } from './Touchable';

interface UserRowProps {
  user: Pick<User, 'displayName' | 'handle' | 'photoUrl'>;
  trailing?: ReactNode;
  /** Without it the row is plain text. */
  onPress?(): void;
}

export function UserRow({
  user,
  trailing,
  onPress,
}: UserRowProps): ReactElement {
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  const Identity = onPress ? Touchable : View;
  return (
    <View
      style={tw.style(
        'px-5',
        hasLargeText ? 'pb-3' : 'flex-row items-center gap-3',
      )}
    >
      <Identity
        accessible
        onPress={onPress}
        style={tw.style(
          'flex-row items-center gap-3 py-2.5',
          !hasLargeText && 'flex-1',
        )}
      >
        <Avatar photoUrl={user.photoUrl} name={user.displayName} size={48} />
        <View style={tw`flex-1 items-start`}>
          <AppText weight="semibold" numberOfLines={1}>
            {user.displayName}
          </AppText>
          <AppText variant="caption" color="foreground-muted" numberOfLines={1}>
            @{user.handle}
          </AppText>
        </View>
      </Identity>
      {trailing}
    </View>
  );
}
