import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import {
  createOutputDirectory,
  readText,
  runCommand,
  runReactNativeCli,
} from './checkSupport';

const IOS_ONLY_PACKAGES = ['@invertase/react-native-apple-authentication'];

interface LinkedPackage {
  platforms: { android: object | null; ios: { scriptPhases: object[] } | null };
}

const outputDirectory = createOutputDirectory();

describe('autolinking', () => {
  const linkedPackages: Record<string, LinkedPackage> = JSON.parse(
    runReactNativeCli(['config']),
  ).dependencies;
  const nativePackageNames = Object.keys(
    JSON.parse(readText('package.json')).dependencies,
  )
    .filter(name =>
      readdirSync(`node_modules/${name}`).some(file =>
        file.endsWith('.podspec'),
      ),
    )
    .filter(name => name !== 'react-native');

  function listUnlinkedPackages(platform: 'android' | 'ios'): string[] {
    return nativePackageNames.filter(
      name => !linkedPackages[name]?.platforms[platform],
    );
  }

  it('links every native dependency on iOS', () => {
    assert.deepEqual(listUnlinkedPackages('ios'), []);
  });

  it('links every native dependency that is not iOS-only on Android', () => {
    assert.deepEqual(listUnlinkedPackages('android'), IOS_ONLY_PACKAGES);
  });

  it('omits the Crashlytics build phase that requires Firebase configuration', () => {
    const crashlytics = linkedPackages['@react-native-firebase/crashlytics'];
    assert.deepEqual(crashlytics?.platforms.ios?.scriptPhases, []);
  });
});

describe('codegen', () => {
  let generatedPaths: string[];

  function readGeneratedFile(fileName: string): string {
    const filePath = generatedPaths.find(
      candidate => path.basename(candidate) === fileName,
    );
    assert.ok(filePath, `Codegen did not write fileName=${fileName}`);
    return readText(path.join(outputDirectory, filePath));
  }

  before(() => {
    runCommand(process.execPath, [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      '--targetPlatform=all',
      `--outputPath=${outputDirectory}`,
    ]);
    generatedPaths = readdirSync(outputDirectory, {
      encoding: 'utf8',
      recursive: true,
    });
  });

  it('generates the Android module specifications', () => {
    assert.match(
      readGeneratedFile('NativeImageResizerSpec.java'),
      /createResizedImage/,
    );
  });

  it('registers the iOS native components', () => {
    const provider = readGeneratedFile('RCTThirdPartyComponentsProvider.mm');
    assert.match(provider, /RNMBXMapView/);
    assert.match(provider, /RNDatePicker/);
  });

  it('does not register the date picker as an iOS module, which crashes at launch', () => {
    assert.doesNotMatch(
      readGeneratedFile('RCTModuleProviders.mm'),
      /RNDatePicker/,
    );
  });
});
