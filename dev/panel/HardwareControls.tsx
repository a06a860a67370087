import type { ReactElement } from 'react';
import { updateSettings, useSettings } from '../settingsStore';
import { Choice } from './Choice';
import { SettingChoice } from './SettingChoice';

export function HardwareControls(): ReactElement {
  const { isStorageFull } = useSettings();
  return (
    <section>
      <h2>Network and hardware</h2>
      <SettingChoice
        label="Network"
        name="network"
        options={{
          online: 'Online',
          slow: 'Slow',
          unresponsive: 'No response',
          unreachable: 'Server unreachable',
          offline: 'Airplane mode',
        }}
      />
      <SettingChoice
        label="Cameras"
        name="cameras"
        options={{
          both: 'Back and front',
          back_only: 'Back only',
          none: 'None',
        }}
      />
      <SettingChoice
        label="Camera fault"
        name="cameraFault"
        options={{
          none: 'None',
          unavailable: 'In use elsewhere',
          interrupted: 'Recording interrupted',
        }}
      />
      <Choice
        label="Storage"
        value={isStorageFull ? 'full' : 'free'}
        options={{ free: 'Has space', full: 'Full' }}
        onChange={value => updateSettings({ isStorageFull: value === 'full' })}
      />
      <SettingChoice
        label="Map"
        name="map"
        options={{
          available: 'Available',
          tile_failure: 'Tiles fail',
          blank: 'No tiles',
          token_missing: 'No token (restart)',
        }}
      />
    </section>
  );
}
