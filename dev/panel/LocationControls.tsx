import type { ReactElement } from 'react';
import type { Coordinate } from '../../src/utils/geo';
import { LINCOLN_PARK } from '../deviceSettings';
import { updateSettings, useSettings } from '../settingsStore';
import { SettingChoice } from './SettingChoice';

const PRESET_POSITIONS: Record<string, Coordinate> = {
  Chicago: LINCOLN_PARK,
  Paris: { lat: 48.8584, lng: 2.2945 },
  Agra: { lat: 27.173, lng: 78.0421 },
  Fiji: { lat: -16.8, lng: 179.999 },
};

interface NumberFieldProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

function NumberField({
  label,
  value,
  onChange,
  ...range
}: NumberFieldProps): ReactElement {
  return (
    <label>
      {label}
      <input
        key={value}
        type="number"
        step="any"
        required
        {...range}
        defaultValue={value}
        onKeyDown={event => event.key === 'Enter' && event.currentTarget.blur()}
        onBlur={({ target }) =>
          target.checkValidity() && onChange(target.valueAsNumber)
        }
      />
    </label>
  );
}

export function LocationControls(): ReactElement {
  const { position, accuracyM } = useSettings();
  return (
    <section>
      <h2>Location</h2>
      <SettingChoice
        label="GPS"
        name="gps"
        options={{
          available: 'Available',
          no_signal: 'No signal',
          stale: 'Stale fix',
          mocked: 'Mocked',
          services_disabled: 'Services off',
        }}
      />
      <NumberField
        label="Latitude"
        value={position.lat}
        min={-90}
        max={90}
        onChange={lat => updateSettings({ position: { ...position, lat } })}
      />
      <NumberField
        label="Longitude"
        value={position.lng}
        min={-180}
        max={180}
        onChange={lng => updateSettings({ position: { ...position, lng } })}
      />
      <NumberField
        label="Accuracy (m)"
        value={accuracyM}
        min={0}
        max={100_000}
        onChange={value => updateSettings({ accuracyM: value })}
      />
      <div className="buttons">
        {Object.entries(PRESET_POSITIONS).map(([name, preset]) => (
          <button
            key={name}
            onClick={() => updateSettings({ position: preset })}
          >
            {name}
          </button>
        ))}
      </div>
    </section>
  );
}
