import type { DeviceLog } from '../phoneApi';

export const deviceLog: DeviceLog = {
  compressions: [],
  notifications: [],
  recordedErrors: [],
  recordingDurationsSec: [],
  settingsOpenCount: 0,
  sharedUrls: [],
};
