const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

/** These hold no app code, and change or are large enough to slow the file watcher. */
const BLOCKED_DIRECTORIES = [
  '.local',
  'android',
  'ios',
  'screenshots',
  'server',
  'test-results',
  'vendor',
];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: BLOCKED_DIRECTORIES.map(createDirectoryPattern) },
});
