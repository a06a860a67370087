import { useSyncExternalStore } from 'react';
import {
  DEFAULT_DEVICE_SETTINGS,
  DEVICE_SETTINGS_KEY,
  type DeviceSettings,
} from './deviceSettings';

const listeners = new Set<() => void>();
let settings = readSettings();

function readSettings(): DeviceSettings {
  return {
    ...DEFAULT_DEVICE_SETTINGS,
    ...JSON.parse(localStorage.getItem(DEVICE_SETTINGS_KEY) ?? '{}'),
  };
}

function refreshSettings(): void {
  settings = readSettings();
  listeners.forEach(listener => listener());
}

// The panel and the phone are separate documents; this event carries changes between them.
window.addEventListener('storage', event => {
  if (event.key === DEVICE_SETTINGS_KEY) {
    refreshSettings();
  }
});

export function getSettings(): DeviceSettings {
  return settings;
}

export function updateSettings(changes: Partial<DeviceSettings>): void {
  localStorage.setItem(
    DEVICE_SETTINGS_KEY,
    JSON.stringify({ ...settings, ...changes }),
  );
  refreshSettings();
}

export function subscribeToSettings(listener: () => void): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

export function useSettings(): DeviceSettings {
  return useSyncExternalStore(subscribeToSettings, getSettings);
}
