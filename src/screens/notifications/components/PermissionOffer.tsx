import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOwnUser } from '../../../api/me';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { usePermission } from '../../../hooks/usePermission';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { answerPermissionOffer } from '../../../store/pushSetup';
import { useTheme } from '../../../styles/useTheme';

/** Explains the system's notification prompt before it appears. It is offered once. */
export function PermissionOffer(): ReactElement | null {
  const { tw } = useTheme();
  const dispatch = useAppDispatch();
  const { status, requestPermission } = usePermission('notifications');
  const isNotifyEnabled = useOwnUser().data?.notifyEnabled;
  const isAnswered = useAppSelector(
    state => state.pushSetup.isPermissionOfferAnswered,
  );

  if (status !== 'requestable' || !isNotifyEnabled || isAnswered) {
    return null;
  }
  return (
    <View
      style={tw`gap-3 mx-5 mt-1 mb-2 p-4 rounded-media bg-surface-secondary`}
    >
      <View style={tw`flex-row gap-3`}>
        <Icon name="bell-ring-outline" color="accent-foreground" />
        <View style={tw`flex-1`}>
          <AppText weight="semibold">Know right away</AppText>
          <AppText variant="caption" color="foreground-muted">
            Get an alert when someone likes or comments on your spots.
          </AppText>
        </View>
      </View>
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          label="Not now"
          variant="secondary"
          size="medium"
          style={tw`grow`}
          onPress={() => dispatch(answerPermissionOffer())}
        />
        <Button
          label="Turn on"
          size="medium"
          style={tw`grow`}
          onPress={async () => {
            await requestPermission();
            dispatch(answerPermissionOffer());
          }}
        />
      </View>
    </View>
  );
}
