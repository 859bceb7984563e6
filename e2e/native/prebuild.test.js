import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { APP_DIR, autolinkedPackages, runAppTool } from './tools.js';

const requireFromApp = createRequire(join(APP_DIR, 'package.json'));

test('autolinking finds the encoder and the capture library for Android', async () => {
  const packages = await autolinkedPackages('android');
  const encoder = packages['mosque-opus'];
  assert.equal(encoder.isPureCxxDependency, true);
  assert.ok(existsSync(encoder.cxxModuleCMakeListsPath));
  assert.ok(existsSync(join(APP_DIR, 'modules/mosque-opus/cpp', `${encoder.cxxModuleHeaderName}.h`)));
  assert.match(packages['react-native-audio-api'].packageInstance, /AudioAPIPackage/);
});

test('autolinking finds the encoder and the capture library for iOS', async () => {
  const packages = await autolinkedPackages('ios');
  assert.match(packages['mosque-opus'].podspecPath, /MosqueOpus\.podspec$/);
  assert.match(packages['react-native-audio-api'].podspecPath, /RNAudioAPI\.podspec$/);
});

describe('the projects that expo prebuild generates', () => {
  let folder;
  const read = (path) => readFile(join(folder, path), 'utf8');

  before(async () => {
    folder = await mkdtemp(join(tmpdir(), 'mosque-prebuild-'));
    for (const name of ['app.config.js', 'package.json', 'assets']) {
      await cp(join(APP_DIR, name), join(folder, name), { recursive: true });
    }
    await symlink(join(APP_DIR, 'node_modules'), join(folder, 'node_modules'));
    const template = join(APP_DIR, 'node_modules/expo/template.tgz');
    await runAppTool('expo', ['prebuild', '--no-install', '--template', template], { cwd: folder });
  });
  after(() => rm(folder, { recursive: true, force: true }));

  async function readManifest() {
    const { Manifest } = requireFromApp('expo/config-plugins').AndroidConfig;
    return (await Manifest.readAndroidManifestAsync(join(folder, 'android/app/src/main/AndroidManifest.xml')))
      .manifest;
  }

  const readInfoPlist = async () =>
    requireFromApp('@expo/plist').default.parse(await read('ios/MosqueBroadcast/Info.plist'));

  test('Android asks for these permissions and no others', async () => {
    const asked = (await readManifest())['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    assert.deepEqual(asked.sort(), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  test('Android has a microphone service, mirrors for Arabic and refuses plain HTTP', async () => {
    const [application] = (await readManifest()).application;
    const service = application.service.find(({ $ }) => $['android:name'].endsWith('ForegroundService'));
    assert.equal(service.$['android:foregroundServiceType'], 'microphone');
    assert.equal(service.$['android:stopWithTask'], 'false');
    assert.equal(application.$['android:supportsRtl'], 'true');
    assert.equal(application.$['android:usesCleartextTraffic'], 'false');
    assert.match(await read('android/app/src/debug/AndroidManifest.xml'), /usesCleartextTraffic="true"/);
  });

  test('iOS keeps audio in the background and refuses plain HTTP to the internet', async () => {
    const plist = await readInfoPlist();
    assert.deepEqual(plist.UIBackgroundModes, ['audio']);
    assert.equal(plist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  });

  test('neither platform resets the chosen direction at its start, and iOS claims no push', async () => {
    assert.equal((await readInfoPlist()).ExpoLocalization_supportsRTL, undefined);
    assert.doesNotMatch(await read('android/app/src/main/res/values/strings.xml'), /supportsRTL/);
    assert.doesNotMatch(await read('ios/MosqueBroadcast/MosqueBroadcast.entitlements'), /aps-environment/);
  });

  test('iOS explains the microphone and the location in both languages, and asks for nothing else', async () => {
    const keys = Object.keys(await readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(keys.sort(), ['NSLocationWhenInUseUsageDescription', 'NSMicrophoneUsageDescription']);
    const strings = (language) => read(`ios/MosqueBroadcast/Supporting/${language}.lproj/InfoPlist.strings`);
    for (const key of keys) {
      assert.match(await strings('en'), new RegExp(`${key} = "[A-Z]`));
      assert.match(await strings('ar'), new RegExp(`${key} = "\\p{Script=Arabic}`, 'u'));
    }
  });

  test("the capture library's downloaded binaries are left out, so there is one libopus", async () => {
    const gradle = await read('android/gradle.properties');
    assert.match(gradle, /disableAudioapiFFmpeg=true/);
    assert.match(gradle, /disableAudioapiStaticExternalLibs=true/);
    assert.match(await read('ios/Podfile'), /DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS'\] = '1'/);
  });
});
