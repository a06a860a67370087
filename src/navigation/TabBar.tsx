import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { useUnreadCount } from '../api/notifications';
import { useTheme } from '../styles/useTheme';
import type { TabParams } from '../utils/routes';
import { TabButton } from './TabButton';

/** Floats over the content, and reports the height that it covers. The camera hides it. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const { tw } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const unreadCount = useUnreadCount();

  if (state.routes[state.index]?.name === 'Camera') {
    return null;
  }

  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={tw.style('absolute left-0 right-0 bottom-0 px-3', {
        paddingBottom: Math.max(insets.bottom, 10),
      })}
    >
      <View
        role="tablist"
        style={tw`flex-row h-16 px-1 rounded-[26px] border border-border bg-surface floating`}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabParams}
            isSelected={index === state.index}
            badgeCount={route.name === 'Notifications' ? unreadCount : 0}
            onPress={() => {
              // Lists scroll to the top on this event when their tab is already selected.
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(route.name, route.params);
            }}
          />
        ))}
      </View>
    </View>
  );
}
