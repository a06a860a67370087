import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_PATTERN =
  /react-native-(reanimated|gesture-handler|worklets)|'worklet'/;

/** Applies the Babel plugin that Metro applies; without it animated styles never update. */
export function createWorkletsPlugin(sourceDirectory: string): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: `${sourceDirectory}/**/*.{ts,tsx}`, code: WORKLET_PATTERN },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          retainLines: true,
          parserOpts: {
            plugins: filename.endsWith('.tsx')
              ? ['typescript', 'jsx']
              : ['typescript'],
          },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}
