import type { PermissionService } from '../../src/device/permissions';
import { showBanner } from '../phone/banner';
import { getSettings, updateSettings } from '../settingsStore';
import { deviceLog } from './deviceLog';

export const permissions: PermissionService = {
  check: async name => getSettings()[`${name}Permission`],

  async request(name) {
    const key = `${name}Permission` as const;
    if (getSettings()[key] === 'requestable') {
      updateSettings({ [key]: getSettings().promptAnswer });
    }
    return getSettings()[key];
  },

  async openSettings() {
    deviceLog.settingsOpenCount += 1;
    showBanner({
      title: 'System settings',
      body: 'Change the permission in the control panel.',
    });
  },
};
