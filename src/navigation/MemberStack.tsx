import type { ReactElement } from 'react';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { UserProfileScreen } from '../screens/profile/UserProfileScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SpotDetailScreen } from '../screens/spot/SpotDetailScreen';
import { MainTabs } from './MainTabs';
import { Stack, STACK_OPTIONS } from './Stack';

export function MemberStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="SpotDetail" component={SpotDetailScreen} />
      <Stack.Screen name="UserProfile" component={UserProfileScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
