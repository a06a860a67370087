import { XMLValidator } from 'fast-xml-parser';
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import plist from 'plist';
import xcode from 'xcode';
import { readText } from './checkSupport';

const PROJECT_PATH = 'ios/Hereabouts.xcodeproj/project.pbxproj';
const ASSETS_DIRECTORY = 'ios/Hereabouts/Images.xcassets';

interface ProjectObject {
  path?: string;
  sourceTree?: string;
  files?: { comment: string }[];
}

function readPropertyList(fileName: string) {
  return plist.parse(readText(`ios/Hereabouts/${fileName}`));
}

const info = readPropertyList('Info.plist');
const sections: Record<string, Record<string, ProjectObject>> = xcode
  .project(PROJECT_PATH)
  .parseSync().hash.project.objects;
const fontFileNames = readdirSync('assets/fonts').filter(file =>
  file.endsWith('.ttf'),
);

describe('Xcode project', () => {
  it('defines every object that it references', () => {
    const definedIds = Object.values(sections).flatMap(Object.keys);
    const referencedIds = readText(PROJECT_PATH).match(/\b[0-9A-F]{24}\b/g);
    assert.deepEqual(
      referencedIds?.filter(id => !definedIds.includes(id)),
      [],
    );
  });

  it('references only files that exist or that CocoaPods creates', () => {
    const missingPaths = Object.values(sections.PBXFileReference ?? {})
      .filter(file => file.sourceTree === '"<group>"')
      .map(file => path.join('ios', file.path?.replaceAll('"', '') ?? ''))
      .filter(file => !file.includes('Pods-') && !existsSync(file));
    assert.deepEqual(missingPaths, []);
  });

  it('bundles the fonts and the privacy manifest', () => {
    const resources = Object.values(sections.PBXResourcesBuildPhase ?? {})
      .flatMap(phase => phase.files ?? [])
      .map(({ comment }) => comment.replace(' in Resources', ''));
    const missingResources = [...fontFileNames, 'PrivacyInfo.xcprivacy'].filter(
      file => !resources.includes(file),
    );
    assert.deepEqual(missingResources, []);
  });

  it('compiles every Swift file', () => {
    const compiledFiles = Object.values(sections.PBXSourcesBuildPhase ?? {})
      .flatMap(phase => phase.files ?? [])
      .map(({ comment }) => comment.replace(' in Sources', ''));
    const swiftFiles = readdirSync('ios/Hereabouts').filter(file =>
      file.endsWith('.swift'),
    );
    assert.deepEqual(compiledFiles.sort(), swiftFiles.sort());
  });

  it('has a well-formed scheme and launch screen', () => {
    for (const xmlPath of [
      'ios/Hereabouts.xcodeproj/xcshareddata/xcschemes/Hereabouts.xcscheme',
      'ios/Hereabouts/LaunchScreen.storyboard',
    ]) {
      assert.equal(XMLValidator.validate(readText(xmlPath)), true, xmlPath);
    }
  });

  it('has every image that the asset catalog lists', () => {
    for (const imageSet of ['AppIcon.appiconset', 'LaunchPin.imageset']) {
      const directory = `${ASSETS_DIRECTORY}/${imageSet}`;
      const { images } = JSON.parse(readText(`${directory}/Contents.json`));
      for (const { filename } of images) {
        assert.ok(existsSync(`${directory}/${filename}`), filename);
      }
    }
  });

  it('refuses a release against a cleartext server', () => {
    const result = spawnSync('/bin/sh', ['ios/scripts/prepare-release.sh'], {
      encoding: 'utf8',
      env: {
        CONFIGURATION: 'Release',
        API_BASE_URL: 'http://hereabouts.example',
        LINK_HOST: 'hereabouts.example',
      },
    });
    assert.equal(result.status, 1);
    assert.match(result.stdout, /requires API_BASE_URL=https/);
  });
});

describe('iOS property lists', () => {
  it('explain exactly the permissions that the app uses', () => {
    const explainedKeys = Object.keys(info).filter(
      key => key.endsWith('UsageDescription') && info[key] !== '',
    );
    assert.deepEqual(explainedKeys.sort(), [
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
    ]);
  });

  it('adopt the scene life cycle, which the iOS 27 SDK requires', () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    assert.match(scene.UISceneDelegateClassName, /\.SceneDelegate$/);
  });

  it('declare no background mode', () => {
    assert.equal(info.UIBackgroundModes, undefined);
  });

  it('register every font', () => {
    assert.deepEqual(
      [...info.UIAppFonts].sort(),
      [...fontFileNames, 'MaterialDesignIcons.ttf'].sort(),
    );
  });

  it('refuse cleartext traffic to the internet', () => {
    assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  });

  it('open app links and share links', () => {
    const entitlements = readPropertyList('Hereabouts.entitlements');
    assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, [
      'hereabouts',
    ]);
    assert.deepEqual(entitlements['com.apple.developer.associated-domains'], [
      'applinks:$(APP_LINK_HOST)',
    ]);
  });

  it('declare no tracking', () => {
    const privacy = readPropertyList('PrivacyInfo.xcprivacy');
    assert.equal(privacy.NSPrivacyTracking, false);
  });
});
