import Share from 'react-native-share';
import type { ShareService } from '../device/system';
import { throwUnknownError } from './deviceErrors';

export const share: ShareService = {
  async shareUrl(url) {
    await Share.open({ url, failOnCancel: false }).catch(throwUnknownError);
  },
};
