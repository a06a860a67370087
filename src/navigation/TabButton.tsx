import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../styles/useTheme';
import type { TabParams } from '../utils/routes';

const TAB_ICONS = {
  Map: { resting: 'map-outline', selected: 'map' },
  Search: { resting: 'magnify', selected: 'magnify' },
  Notifications: { resting: 'bell-outline', selected: 'bell' },
  Profile: { resting: 'account-outline', selected: 'account' },
} as const;

const MAX_BADGE_COUNT = 99;

interface TabButtonProps {
  name: keyof TabParams;
  isSelected: boolean;
  badgeCount: number;
  onPress(): void;
}

function Badge({ count }: { count: number }): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={tw`absolute top-1 left-1/2 ml-0.5 min-w-5 h-5 px-1 items-center justify-center rounded-full border-2 border-surface bg-badge`}
    >
      <AppText
        variant="label"
        weight="bold"
        color="white"
        allowFontScaling={false}
      >
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </AppText>
    </View>
  );
}

export function TabButton({
  name,
  isSelected,
  badgeCount,
  onPress,
}: TabButtonProps): ReactElement {
  const { tw } = useTheme();
  const color = isSelected ? 'foreground' : 'foreground-muted';
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${name}, ${badgeCount} unread` : name}
      aria-selected={isSelected}
      // The labels do not scale, so iOS enlarges one on a long press, as in its own tab bar.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={onPress}
      // Reversed, so that the text reads in the order of the label: name, then count.
      style={tw`flex-1 flex-col-reverse items-center justify-center gap-0.5`}
    >
      {name === 'Camera' ? (
        <View
          style={tw`w-12.5 max-w-3/4 h-11.5 items-center justify-center rounded-[18px] bg-photo`}
        >
          <Icon name="camera" color="ink" />
        </View>
      ) : (
        <>
          {/* The longest label is wider than a fifth of a 320 pt screen. */}
          <AppText
            variant="label"
            weight={isSelected ? 'semibold' : 'medium'}
            color={color}
            allowFontScaling={false}
            style={tw`w-20 text-center tracking-[-0.25px]`}
          >
            {name}
          </AppText>
          {badgeCount > 0 && <Badge count={badgeCount} />}
          <Icon
            name={TAB_ICONS[name][isSelected ? 'selected' : 'resting']}
            color={color}
          />
        </>
      )}
    </Touchable>
  );
}
