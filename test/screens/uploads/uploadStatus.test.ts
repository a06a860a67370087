import { canRetry } from '../../../src/screens/uploads/uploadStatus';

test.each([
  { state: 'failed', errorCode: 'media_unreadable', expected: true },
  { state: 'queued', errorCode: 'network', expected: true },
  { state: 'failed', errorCode: 'file_missing', expected: false },
  { state: 'uploading', errorCode: 'network', expected: false },
  { state: 'queued', errorCode: null, expected: false },
])(
  'canRetry is $expected for state=$state and errorCode=$errorCode',
  ({ expected, ...upload }) => {
    expect(canRetry(upload)).toBe(expected);
  },
);
