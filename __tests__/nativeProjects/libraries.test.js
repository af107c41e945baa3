import {readText} from '../support/projectFiles';

const AUDIO_LIBRARY = 'node_modules/react-native-audio-api';
const ANDROID_CORE = 'android/src/main/cpp/audioapi/android/core';

test.each([
  [
    `${ANDROID_CORE}/AndroidAudioRecorder.cpp`,
    'InputPreset::VoiceCommunication',
  ],
  [`${ANDROID_CORE}/AudioPlayer.cpp`, 'Usage::VoiceCommunication'],
  ['ios/audioapi/ios/system/AudioEngine.mm', 'setVoiceProcessingEnabled:YES'],
])('the installed %s is patched with %s', (filePath, expectedText) => {
  expect(readText(`${AUDIO_LIBRARY}/${filePath}`)).toContain(expectedText);
});

test("gradle.properties sets each of the audio library's download switches", () => {
  const switchNames = new Set(
    readText(`${AUDIO_LIBRARY}/android/build.gradle`).match(
      /disableAudioapi\w+/g,
    ),
  );

  expect(
    new Set(
      readText('android/gradle.properties').match(/^disable\w+(?==true$)/gm),
    ),
  ).toEqual(switchNames);
});

test("the Podfile sets each of the audio library's download switches", () => {
  const switchNames = new Set(
    readText(`${AUDIO_LIBRARY}/RNAudioAPI.podspec`).match(
      /(?<=ENV\[')DISABLE_AUDIOAPI_(FFMPEG|STATIC\w+)/g,
    ),
  );

  expect(
    new Set(readText('ios/Podfile').match(/(?<=^ENV\[')\w+(?='\] = '1'$)/gm)),
  ).toEqual(switchNames);
});

test('no package that links ML Kit or Firebase is installed', () => {
  expect(readText('package-lock.json')).not.toMatch(
    /node_modules\/[^"]*(barcode-scanner|camera-kit|ml-?kit|firebase)/,
  );
});
