import type { ReactElement } from 'react';
import type { DeviceSettings } from '../deviceSettings';
import { updateSettings, useSettings } from '../settingsStore';
import { Choice } from './Choice';

type ChoiceName = {
  [Name in keyof DeviceSettings]: DeviceSettings[Name] extends string
    ? Name
    : never;
}[keyof DeviceSettings];

interface SettingChoiceProps<Name extends ChoiceName> {
  label: string;
  name: Name;
  options: Partial<Record<DeviceSettings[Name], string>>;
}

export function SettingChoice<Name extends ChoiceName>({
  label,
  name,
  options,
}: SettingChoiceProps<Name>): ReactElement {
  return (
    <Choice<string>
      label={label}
      value={useSettings()[name]}
      options={options as Record<string, string>}
      onChange={value => updateSettings({ [name]: value })}
    />
  );
}
