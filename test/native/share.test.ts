import Share from 'react-native-share';
import { share } from '../../src/native/share';

jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({})) }));

test('dismissing the share sheet is not a failure', async () => {
  await share.shareUrl('https://hereabouts.example/s/abc');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'https://hereabouts.example/s/abc',
    failOnCancel: false,
  });
});
