import {DomUtils, parseDocument} from 'htmlparser2';
import {listFiles, readText} from '../support/projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const kotlinPaths = listFiles(`${MAIN_DIRECTORY}/java`, /\.kt$/);
const resourcePaths = listFiles(`${MAIN_DIRECTORY}/res`, /\.(xml|png)$/);
const manifestPath = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const buildScript = readText('android/app/build.gradle');

const findAttributes = (filePath, tagName) =>
  DomUtils.getElementsByTagName(
    tagName,
    parseDocument(readText(filePath), {xmlMode: true}),
  ).map(({attribs}) => attribs);
const findInManifest = (tagName, name) =>
  findAttributes(manifestPath, tagName).find(
    attributes => attributes['android:name'] === name,
  );
const findPermission = name =>
  findInManifest('uses-permission', `android.permission.${name}`);
const findMatches = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);

function listResources(filePath) {
  const [, type, name] = filePath.match(/res\/([a-z]+)[^/]*\/(\w+)/);
  if (type === 'values') {
    return findMatches(
      readText(filePath),
      /<(color|dimen|string|style) name="(\w+)"/g,
    );
  }
  const ids =
    type === 'layout' ? findMatches(readText(filePath), /@\+(id)\/(\w+)/g) : [];
  return [`${type}/${name}`, ...ids];
}

test.each([
  'INTERNET',
  'RECORD_AUDIO',
  'MODIFY_AUDIO_SETTINGS',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MICROPHONE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'POST_NOTIFICATIONS',
  'WAKE_LOCK',
  'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  'SYSTEM_ALERT_WINDOW',
  'CAMERA',
  'BLUETOOTH_SCAN',
  'BLUETOOTH_CONNECT',
])('the manifest declares %s', name => {
  expect(findPermission(name)).not.toHaveProperty('tools:node');
});

test.each([
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'WRITE_EXTERNAL_STORAGE',
])("the manifest removes the libraries' %s", name => {
  expect(findPermission(name)['tools:node']).toBe('remove');
});

test('the foreground service may record and play', () => {
  const service = findInManifest(
    'service',
    'app.notifee.core.ForegroundService',
  );

  expect(service['android:foregroundServiceType']).toBe(
    'microphone|mediaPlayback',
  );
});

test('both link schemes open the single running activity', () => {
  const schemes = findAttributes(manifestPath, 'data').map(
    data => data['android:scheme'],
  );

  expect(schemes).toEqual(['mumble', 'leeward']);
  expect(findInManifest('activity', '.MainActivity')).toMatchObject({
    'android:launchMode': 'singleTask',
    'android:exported': 'true',
  });
});

test('the activity rotates, and survives a remote connecting', () => {
  const activity = findInManifest('activity', '.MainActivity');

  expect(activity).not.toHaveProperty('android:screenOrientation');
  expect(activity['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining(['orientation', 'keyboard', 'navigation']),
  );
});

test('backups and device transfers hold no app data', () => {
  const rulesPath = `${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`;
  const domains = ['root', 'file', 'database', 'sharedpref', 'external'];

  expect(findInManifest('application', '.MainApplication')).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  expect(findAttributes(rulesPath, 'exclude').map(each => each.domain)).toEqual(
    [...domains, ...domains],
  );
});

test('every referenced resource exists', () => {
  const resources = resourcePaths.flatMap(listResources);
  const xmlPaths = resourcePaths.filter(
    // The template's text field background refers to AppCompat's resources.
    filePath => filePath.endsWith('.xml') && !filePath.includes('rn_edit_text'),
  );
  const references = [
    ...findMatches(
      [manifestPath, ...xmlPaths].map(readText).join(''),
      /@(\w+)\/(\w+)/g,
    ),
    ...findMatches(
      kotlinPaths.map(readText).join(''),
      /(?<!android\.)\bR\.(\w+)\.(\w+)/g,
    ),
    `drawable/${readText('src/platform/backgroundService.js').match(/smallIcon: '(\w+)'/)[1]}`,
  ];

  expect(references.filter(each => !resources.includes(each))).toEqual([]);
});

test('JavaScript posts to the notification channel that Kotlin creates', () => {
  const [, channelId] = readText('src/platform/backgroundService.js').match(
    /CHANNEL_ID = '(\w+)'/,
  );

  expect(
    readText(`${MAIN_DIRECTORY}/java/app/leeward/MainApplication.kt`),
  ).toContain(`CALL_CHANNEL_ID = "${channelId}"`);
});

test.each(kotlinPaths)('%s is in the directory of its package', filePath => {
  const [, packageName] = readText(filePath).match(/^package (\S+)/);

  expect(filePath.replace(/\/\w+\.kt$/, '')).toBe(
    `${MAIN_DIRECTORY}/java/${packageName.replaceAll('.', '/')}`,
  );
});

test('the app library links the C++ module', () => {
  const cmakeLists = readText(`${MAIN_DIRECTORY}/jni/CMakeLists.txt`);
  const [, directory] = cmakeLists.match(/add_subdirectory\(\S+?}(\S+)/);
  const [, target] = cmakeLists.match(/target_link_libraries\(\S+ (\w+)\)/);

  expect(buildScript).toContain('path "src/main/jni/CMakeLists.txt"');
  expect(
    readText(`${MAIN_DIRECTORY}/jni${directory}/CMakeLists.txt`),
  ).toContain(`add_library(${target} `);
});

test('the release build is never signed with the debug key', () => {
  const releaseBuildType = buildScript.slice(
    buildScript.lastIndexOf('release {'),
  );

  expect(releaseBuildType).toContain('signingConfigs.findByName("release")');
  expect(releaseBuildType).not.toContain('signingConfigs.debug');
});

test('the Play install referrer client is excluded', () => {
  expect(buildScript).toContain('exclude group: "com.android.installreferrer"');
});

test('other apps cannot send notification actions', () => {
  expect(
    findInManifest('activity', 'app.notifee.core.NotificationReceiverActivity'),
  ).toMatchObject({
    'android:exported': 'false',
    'tools:replace': 'android:exported',
  });
});
