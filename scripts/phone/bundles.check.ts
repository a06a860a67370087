import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import {
  createOutputDirectory,
  readText,
  runCommand,
  runReactNativeCli,
} from './checkSupport';

const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

const APP_SOURCE = /^(index\.js|app\.json|assets\/|src\/)/;
const WEB_ONLY_SOURCE =
  /node_modules\/(maplibre-gl|react-dom|react-native-web|vite)\//;

/** APIs that browsers and Node have, so neither the preview nor Jest would fail on them. */
const APIS_MISSING_FROM_HERMES = [
  /\bIntl\.(?!Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)\w+/,
  /\bnotation:\s*['"]compact/,
  /\.(formatRange|toSorted)\(/,
  /\b(Array\.fromAsync|AbortSignal\.(any|timeout)|structuredClone)\(/,
  /\bcrypto\.(randomUUID|subtle)\b/,
];

interface BundledModule {
  sourcePath: string;
  sourceText: string;
}

function readBundledModules(sourceMapPath: string): BundledModule[] {
  const sourceMap: { sources: string[]; sourcesContent: string[] } = JSON.parse(
    readText(sourceMapPath),
  );
  return (
    sourceMap.sources
      .map((source, index) => ({
        source,
        sourceText: sourceMap.sourcesContent[index] ?? '',
      }))
      // Metro's virtual modules, such as __prelude__, have no absolute path.
      .filter(({ source }) => path.isAbsolute(source))
      .map(({ source, sourceText }) => ({
        sourcePath: path.relative('.', source),
        sourceText,
      }))
  );
}

const outputDirectory = createOutputDirectory();

for (const platform of ['android', 'ios']) {
  describe(`${platform} release bundle`, () => {
    const bundlePath = path.join(outputDirectory, `${platform}.js`);
    let modules: BundledModule[];
    let sourcePaths: string[];

    before(() => {
      runReactNativeCli([
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        // As in the native builds, which leave minification to Hermes.
        '--minify=false',
        '--entry-file=index.js',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`,
        `--assets-dest=${outputDirectory}`,
      ]);
      modules = readBundledModules(`${bundlePath}.map`);
      sourcePaths = modules.map(({ sourcePath }) => sourcePath);
    });

    it('contains the app and its native services', () => {
      assert.ok(sourcePaths.includes('src/App.tsx'));
      assert.ok(sourcePaths.includes('src/native/createDeviceServices.ts'));
    });

    it('contains no development or test code', () => {
      const unexpectedPaths = sourcePaths.filter(
        source => !APP_SOURCE.test(source) && !source.includes('node_modules/'),
      );
      assert.deepEqual(unexpectedPaths, []);
    });

    it('contains no web-only library', () => {
      const webPaths = sourcePaths.filter(source =>
        WEB_ONLY_SOURCE.test(source),
      );
      assert.deepEqual(webPaths, []);
    });

    it('has no app code that calls an API missing from Hermes', () => {
      const usages = modules
        .filter(({ sourcePath }) => APP_SOURCE.test(sourcePath))
        .flatMap(({ sourcePath, sourceText }) =>
          APIS_MISSING_FROM_HERMES.flatMap(pattern => {
            const match = pattern.exec(sourceText);
            return match ? [`${sourcePath}: ${match[0]}`] : [];
          }),
        );
      assert.deepEqual(usages, []);
    });

    it('compiles to Hermes bytecode', context => {
      const bytecodePath = `${bundlePath}.hbc`;
      runCommand(HERMES_COMPILER, [
        '-emit-binary',
        '-O',
        '-w',
        `-out=${bytecodePath}`,
        bundlePath,
      ]);
      const byteCount = statSync(bytecodePath).size;
      context.diagnostic(`${modules.length} modules, ${byteCount} bytes`);
      assert.ok(byteCount > 0);
    });
  });
}
