import type { ReactElement } from 'react';
import { SettingChoice } from './SettingChoice';

const STATUSES = {
  granted: 'Granted',
  denied: 'Denied',
  requestable: 'Not asked yet',
};

export function PermissionControls(): ReactElement {
  return (
    <section>
      <h2>Permissions</h2>
      <SettingChoice
        label="Camera"
        name="cameraPermission"
        options={STATUSES}
      />
      <SettingChoice
        label="Microphone"
        name="microphonePermission"
        options={STATUSES}
      />
      <SettingChoice
        label="Location"
        name="locationPermission"
        options={{ ...STATUSES, approximate: 'Approximate only' }}
      />
      <SettingChoice
        label="Notifications"
        name="notificationsPermission"
        options={STATUSES}
      />
      <SettingChoice
        label="When asked"
        name="promptAnswer"
        options={{ granted: 'Allow', denied: 'Don’t allow' }}
      />
    </section>
  );
}
