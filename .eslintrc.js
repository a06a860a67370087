/** Directories of src/, from importer to imported. No layer imports an earlier one. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['uploads', 'notifications', 'auth', 'hooks', 'components'],
  ['api', 'store', 'device'],
  ['utils', 'styles', 'config'],
];

const NATIVE_ONLY_PACKAGES = [
  '@bam.tech/*',
  '@invertase/*',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  '@react-native-firebase/*',
  '@react-native-google-signin/*',
  '@rnmapbox/*',
  'react-native-blob-util',
  'react-native-compressor',
  'react-native-config',
  'react-native-date-picker',
  'react-native-geolocation-service',
  'react-native-keychain',
  'react-native-permissions',
  'react-native-share',
  'react-native-video',
  'react-native-vision-camera',
];

const WEB_ONLY_PACKAGES = ['maplibre-gl', 'react-dom', 'react-native-web'];

const toSourcePath = directory => `./src/${directory}`;

const layerZones = LAYERS.map((layer, index) => ({
  target: layer.map(toSourcePath),
  from: ['native', ...LAYERS.slice(0, index).flat()].map(toSourcePath),
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    'server/',
    'src/api/schema.d.ts',
    '.local/',
    '/screenshots/',
  ],
  settings: {
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/extensions': ['.ts', '.tsx'],
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'import/order': [
      'error',
      {
        alphabetize: { order: 'asc' },
        groups: [['builtin', 'external'], 'parent', 'sibling'],
      },
    ],
  },
  overrides: [
    {
      files: ['src/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              { target: './src', from: ['./dev', './test', './e2e'] },
              ...layerZones,
            ],
          },
        ],
        'no-restricted-globals': [
          'error',
          'document',
          'localStorage',
          'window',
        ],
        'no-restricted-imports': [
          'error',
          { patterns: [...NATIVE_ONLY_PACKAGES, ...WEB_ONLY_PACKAGES] },
        ],
      },
    },
    {
      files: ['src/native/**/*.{ts,tsx}'],
      rules: {
        'no-restricted-imports': ['error', { patterns: WEB_ONLY_PACKAGES }],
      },
    },
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: ['dev/**', 'e2e/**'], env: { browser: true, node: true } },
    { files: ['scripts/**', 'benchmarks/**'], env: { node: true } },
    { files: ['test/**'], env: { jest: true, node: true } },
  ],
};
