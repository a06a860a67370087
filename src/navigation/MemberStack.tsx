import type { ReactElement } from 'react';
import { useOwnUser } from '../api/me';
import { usePushRegistration } from '../notifications/usePushRegistration';
import { useRealtimeUpdates } from '../notifications/useRealtimeUpdates';
import { CapturePreviewScreen } from '../screens/camera/CapturePreviewScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { FollowListScreen } from '../screens/profile/FollowListScreen';
import { UserProfileScreen } from '../screens/profile/UserProfileScreen';
import { UserSpotsScreen } from '../screens/profile/UserSpotsScreen';
import { BlockListScreen } from '../screens/safety/BlockListScreen';
import { ReportsScreen } from '../screens/safety/ReportsScreen';
import { AccountDeletionScreen } from '../screens/settings/AccountDeletionScreen';
import { DataExportScreen } from '../screens/settings/DataExportScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SpotDetailScreen } from '../screens/spot/SpotDetailScreen';
import { UploadQueueProvider } from '../uploads/UploadQueueProvider';
import { MainTabs } from './MainTabs';
import { Stack, useStackOptions } from './Stack';

export function MemberStack(): ReactElement {
  const stackOptions = useStackOptions();
  // Stores the profile before its first visit, which may be offline.
  useOwnUser();
  useRealtimeUpdates();
  usePushRegistration();
  return (
    <UploadQueueProvider>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen
          name="CapturePreview"
          component={CapturePreviewScreen}
          options={{ animation: 'none', gestureEnabled: false }}
        />
        <Stack.Screen name="SpotDetail" component={SpotDetailScreen} />
        <Stack.Screen name="UserProfile" component={UserProfileScreen} />
        <Stack.Screen name="UserSpots" component={UserSpotsScreen} />
        <Stack.Screen name="FollowList" component={FollowListScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="BlockList" component={BlockListScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
        <Stack.Screen name="DataExport" component={DataExportScreen} />
        <Stack.Screen
          name="AccountDeletion"
          component={AccountDeletionScreen}
        />
      </Stack.Navigator>
    </UploadQueueProvider>
  );
}
