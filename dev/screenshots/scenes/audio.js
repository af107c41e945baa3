const allowMicrophone = preview =>
  preview.evaluate(({ride}) => ride.permissions.request('microphone'));

const scrollTo = (preview, text) =>
  preview.findElement(text).evaluate(element => element.scrollIntoView());

async function openAudioTab(preview) {
  await allowMicrophone(preview);
  await preview.evaluate(({services}) =>
    services.audioSession.connectHeadset(),
  );
  await preview.navigate('Tabs', {screen: 'Audio'});
}

async function openDiagnostics(preview) {
  await allowMicrophone(preview);
  await preview.navigate('Diagnostics');
}

async function recordRide(preview) {
  await preview.navigate('Recordings');
  await preview.press('Record my microphone');
  await preview.waitForText(/^0:0[3-9]$/);
}

async function showRecordings(preview) {
  await preview.connect();
  await preview.evaluate(({client}) =>
    client.storage.recordings.add({
      startedAt: '2026-05-04T09:12:00.000Z',
      durationS: 5112,
      rawPath: 'earlier.wav',
      processedPath: 'earlier.opus',
      serverLabel: 'Alpine Riders',
    }),
  );
  await recordRide(preview);
  await preview.press('Record my microphone');
  await preview.waitForText(/^0:0\d · /);
}

export default {
  'first-visit': preview => preview.navigate('Tabs', {screen: 'Audio'}),

  async voice(preview) {
    await openAudioTab(preview);
    await preview.press('Voice');
    await preview.waitForText('Auto chose');
  },

  async 'open-mic-in-call'(preview) {
    await preview.connect();
    await openAudioTab(preview);
    await preview.press('Helmet');
    await preview.press('Open mic');
  },

  async 'sound-check'(preview) {
    await openAudioTab(preview);
    await preview.press('Hear how you sound');
    await scrollTo(preview, 'Auto');
  },

  async 'headset-lost'(preview) {
    await openAudioTab(preview);
    await preview.waitForText('Auto chose');
    await preview.page.waitForTimeout(1500);
    await preview.evaluate(({services}) => services.audioSession.dropHeadset());
    await preview.waitForText('Headset lost');
    await scrollTo(preview, 'Hear how you sound');
  },

  async switches(preview) {
    await openAudioTab(preview);
    await scrollTo(preview, 'Sounds');
  },

  async degraded(preview) {
    await openAudioTab(preview);
    await preview.evaluate(({client}) => client.engine.setSlowMode(true));
    await preview.waitForText('denoiser.');
  },

  async diagnostics(preview) {
    await openDiagnostics(preview);
    await preview.waitForText('Passed as voice');
  },

  'diagnostics-no-microphone': preview => preview.navigate('Diagnostics'),

  async 'diagnostics-slow-mode'(preview) {
    await openDiagnostics(preview);
    await preview.press('Slow mode');
    await preview.waitForText('denoiser.');
  },

  'recordings-empty': preview => preview.navigate('Recordings'),

  'recordings-running': recordRide,

  async 'recordings-playing'(preview) {
    await showRecordings(preview);
    await preview.page.getByLabel('Play raw').first().click();
  },

  async 'recordings-share'(preview) {
    await showRecordings(preview);
    await preview.page.getByLabel('Share the recording').first().click();
  },

  async 'recordings-storage-low'(preview) {
    await recordRide(preview);
    await preview.evaluate(({services}) => services.files.setFreeBytes(0));
    await preview.waitForText('The recorder stopped');
  },
};
