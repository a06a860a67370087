import type { DeviceLog } from '../phoneApi';

export const deviceLog: DeviceLog = {
  compressionInputSizesBytes: [],
  notifications: [],
  settingsOpenCount: 0,
  sharedUrls: [],
  uploadSizesBytes: [],
};
