import { XMLParser, XMLValidator } from 'fast-xml-parser';
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { readText } from './checkSupport';

const SOURCE_DIRECTORY = 'android/app/src/main';

interface Manifest {
  'uses-permission': { name: string; node?: string }[];
  application: {
    usesCleartextTraffic: string;
    activity: { 'intent-filter': { autoVerify?: string; data?: object }[] };
  };
}

const sourcePaths = readdirSync(SOURCE_DIRECTORY, {
  encoding: 'utf8',
  recursive: true,
}).map(file => path.join(SOURCE_DIRECTORY, file));
const xmlPaths = sourcePaths.filter(file => file.endsWith('.xml'));

const manifest: Manifest = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  removeNSPrefix: true,
}).parse(readText(`${SOURCE_DIRECTORY}/AndroidManifest.xml`)).manifest;

/** Returns `type/name` for each resource that the file defines. */
function listDefinedResources(filePath: string): string[] {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.parse(filePath).name}`];
  }
  const elements = readText(filePath).matchAll(/<(\w+) name="([\w.]+)"/g);
  return [...elements].map(([, element, name]) => `${element}/${name}`);
}

describe('Android project', () => {
  it('has well-formed XML files', () => {
    for (const xmlPath of xmlPaths) {
      assert.equal(XMLValidator.validate(readText(xmlPath)), true, xmlPath);
    }
  });

  it('defines every resource that it references', () => {
    const definedResources = sourcePaths.flatMap(listDefinedResources);
    const missingResources = xmlPaths
      .flatMap(file => [...readText(file).matchAll(/[">]@(\w+\/\w+)/g)])
      .map(([, resource = '']) => resource)
      // AppCompat defines the resources that start with abc_.
      .filter(resource => !resource.includes('/abc_'))
      .concat('drawable/ic_notification')
      .filter(resource => !definedResources.includes(resource));
    assert.deepEqual(missingResources, []);
  });

  it('requests only the permissions that the app uses', () => {
    const requestedPermissions = manifest['uses-permission']
      .filter(({ node }) => node !== 'remove')
      .map(({ name }) => name.replace('android.permission.', ''));
    assert.deepEqual(requestedPermissions, [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
    ]);
  });

  it('opens app links and verified share links', () => {
    const [, appLinks, shareLinks] =
      manifest.application.activity['intent-filter'];
    assert.deepEqual(appLinks?.data, { scheme: 'hereabouts' });
    assert.equal(shareLinks?.autoVerify, 'true');
    assert.deepEqual(shareLinks?.data, {
      scheme: 'https',
      host: '${linkHost}',
      pathPrefix: '/s/',
    });
  });

  it('leaves cleartext traffic to the build type', () => {
    assert.equal(
      manifest.application.usesCleartextTraffic,
      '${usesCleartextTraffic}',
    );
  });

  it('uses the Gradle plugin versions that React Native Firebase expects', () => {
    const { firebaseCrashlyticsGradle, gmsGoogleServicesGradle } = JSON.parse(
      readText('node_modules/@react-native-firebase/app/package.json'),
    ).sdkVersions.android;
    const buildScript = readText('android/build.gradle');
    assert.ok(buildScript.includes(`services:${gmsGoogleServicesGradle}"`));
    assert.ok(buildScript.includes(`gradle:${firebaseCrashlyticsGradle}"`));
  });
});
