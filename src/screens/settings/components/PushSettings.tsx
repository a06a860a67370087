import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePushSetting } from '../../../api/account';
import { describeError } from '../../../api/errorMessages';
import { useOwnUser, type OwnUser } from '../../../api/me';
import { Notice } from '../../../components/Notice';
import { Spinner } from '../../../components/Spinner';
import { useToast } from '../../../components/Toast';
import { usePermission } from '../../../hooks/usePermission';
import { useTheme } from '../../../styles/useTheme';
import { OptionRow } from './OptionRow';
import { SettingsGroup } from './SettingsGroup';
import { SwitchIndicator } from './SwitchIndicator';

const TITLE = 'Notifications';
const LABEL = 'Push notifications';

/** The switch is the account's choice. The notices cover the phone's permission. */
function PushSwitch({ user }: { user: OwnUser }): ReactElement {
  const { tw } = useTheme();
  const showToast = useToast();
  const { status, requestPermission, openSettings } =
    usePermission('notifications');
  const { isEnabled, setIsEnabled } = usePushSetting(user, error =>
    showToast(describeError(error)),
  );

  function togglePush(): void {
    setIsEnabled(!isEnabled);
    if (!isEnabled && status === 'requestable') {
      requestPermission();
    }
  }

  return (
    <View style={tw`gap-2`}>
      <SettingsGroup title={TITLE}>
        <OptionRow
          role="switch"
          aria-checked={isEnabled}
          icon="bell-outline"
          label={LABEL}
          trailing={<SwitchIndicator isOn={isEnabled} />}
          onPress={togglePush}
        />
      </SettingsGroup>
      {isEnabled && status === 'denied' && (
        <Notice
          icon="bell-off-outline"
          text="Your phone is blocking notifications from Hereabouts."
          action={{ label: 'Open phone settings', onPress: openSettings }}
        />
      )}
      {isEnabled && status === 'requestable' && (
        <Notice
          icon="bell-alert-outline"
          text="Your phone needs your permission before it can show them."
          action={{ label: 'Allow notifications', onPress: requestPermission }}
        />
      )}
    </View>
  );
}

export function PushSettings(): ReactElement {
  const { data: user, isFetching, refetch } = useOwnUser();
  if (user) {
    return <PushSwitch user={user} />;
  }
  return isFetching ? (
    <SettingsGroup title={TITLE}>
      <OptionRow
        icon="bell-outline"
        label={LABEL}
        disabled
        trailing={<Spinner />}
      />
    </SettingsGroup>
  ) : (
    <Notice
      icon="bell-alert-outline"
      text="Your notification setting didn't load."
      action={{ label: 'Retry', onPress: () => refetch() }}
    />
  );
}
