import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import {version} from '../../package.json';
import {listFiles, readText, resolvePath} from '../support/projectFiles';

const info = plist.parse(readText('ios/Leeward/Info.plist'));
const privacy = plist.parse(readText('ios/Leeward/PrivacyInfo.xcprivacy'));
const {objects} = xcode
  .project(resolvePath('ios/Leeward.xcodeproj/project.pbxproj'))
  .parseSync().hash.project;

/** The parser stores each object's comment as a string beside it. */
const listObjects = type =>
  Object.values(objects[type]).filter(each => typeof each === 'object');

function getFilePath(referenceId) {
  const group = listObjects('PBXGroup').find(({children}) =>
    children.some(({value}) => value === referenceId),
  );
  const reference = objects.PBXFileReference[referenceId];
  return path.posix.join(
    'ios',
    group.path ?? '',
    reference.path.replaceAll('"', ''),
  );
}

const listPhaseFiles = type =>
  listObjects(type)[0].files.map(({value}) =>
    getFilePath(objects.PBXBuildFile[value].fileRef),
  );

test('the target compiles exactly the sources in ios/Leeward', () => {
  expect(listPhaseFiles('PBXSourcesBuildPhase').sort()).toEqual(
    listFiles('ios/Leeward', /\.(swift|mm?)$/).sort(),
  );
});

test('the target bundles the fonts, the images and the privacy manifest', () => {
  expect(listPhaseFiles('PBXResourcesBuildPhase').sort()).toEqual(
    [
      ...listFiles('assets/fonts', /\.ttf$/),
      ...listFiles('ios/Leeward', /\.(xcassets|xcprivacy)$/),
    ].sort(),
  );
});

test('the target links every framework that a module imports', () => {
  const sources = listFiles('ios/Leeward/Modules', /\.(h|mm)$/).map(readText);
  const importedNames = sources.join('').match(/(?<=#import <)\w+/g);
  const linkedNames = [
    ...['UIKit', 'React', 'LeewardSpecs'],
    ...listPhaseFiles('PBXFrameworksBuildPhase').map(
      filePath => path.parse(filePath).name,
    ),
  ];

  expect(importedNames.filter(name => !linkedNames.includes(name))).toEqual([]);
});

test('the Podfile includes every podspec in native/', () => {
  const podNames = readText('ios/Podfile').match(/(?<=^\s*pod ')\w+/gm);

  expect(podNames.map(name => `native/${name}.podspec`).sort()).toEqual(
    listFiles('native', /\.podspec$/).sort(),
  );
});

test("both configurations carry package.json's version", () => {
  const versions = listObjects('XCBuildConfiguration')
    .map(({buildSettings}) => buildSettings.MARKETING_VERSION)
    .filter(Boolean);

  expect(versions).toEqual([version, version]);
});

test('Info.plist registers the text fonts and the icon font', () => {
  const fontNames = listFiles('assets/fonts', /\.ttf$/).map(filePath =>
    path.basename(filePath),
  );

  expect([...info.UIAppFonts].sort()).toEqual(
    [...fontNames, 'MaterialDesignIcons.ttf'].sort(),
  );
});

test.each([
  'NSMicrophoneUsageDescription',
  'NSCameraUsageDescription',
  'NSBluetoothAlwaysUsageDescription',
  'NSLocalNetworkUsageDescription',
])('Info.plist gives a reason in %s', key => {
  expect(info[key]).toMatch(/^Leeward .+\.$/);
});

test('audio and Bluetooth buttons work in the background', () => {
  expect(info.UIBackgroundModes).toEqual(['audio', 'bluetooth-central']);
});

test('both link schemes are registered', () => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
    'mumble',
    'leeward',
  ]);
});

test('all four orientations are supported', () => {
  expect(new Set(info.UISupportedInterfaceOrientations).size).toBe(4);
});

test("the launch screen's colour and image are in the asset catalogue", () => {
  const {UIColorName, UIImageName} = info.UILaunchScreen;
  const catalogue = 'ios/Leeward/Images.xcassets';

  expect(listFiles(catalogue, /set$/)).toEqual(
    expect.arrayContaining([
      `${catalogue}/${UIColorName}.colorset`,
      `${catalogue}/${UIImageName}.imageset`,
    ]),
  );
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(privacy).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test("the privacy manifest covers the recorder's free space check", () => {
  expect(privacy.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
    NSPrivacyAccessedAPITypeReasons: ['E174.1'],
  });
});
