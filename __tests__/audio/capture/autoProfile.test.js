import {
  concatenateSignals,
  generateFan,
  generateSilence,
  generateWind,
  mixSignals,
} from '../../../dev/audio/synthesis';
import {readSpeechFixture} from '../../../dev/audio/speechFixture';
import {createTestChain} from './chainHarness';

async function listChoices(...signals) {
  const {statuses, pushSamples} = await createTestChain({
    profile: 'auto',
    // The voicing check tells noise from speech; the fake model cannot.
    loadDenoiser: async () => null,
  });
  await pushSamples(concatenateSignals(...signals));
  return statuses.map(({autoChosen}) => autoChosen);
}

const createFan = (durationS, levelDb) => generateFan({durationS, levelDb});

test.each([
  [-65, 'light'],
  [-50, 'road'],
  [-40, 'highway'],
  [-25, 'helmet'],
])('noise at %i dBFS chooses %s', async (levelDb, profile) => {
  expect(await listChoices(createFan(2, levelDb))).toEqual([profile]);
});

test('chooses Helmet within 2 s of loud noise starting', async () => {
  const choices = await listChoices(generateSilence(1), createFan(2, -25));

  expect(choices).toEqual(['light', 'helmet']);
});

test('keeps its choice through a 5 s lull', async () => {
  const loud = createFan(2, -25);

  expect(await listChoices(loud, createFan(5, -65), loud)).toEqual(['helmet']);
});

test('returns to Light after a long quiet span', async () => {
  const choices = await listChoices(createFan(2, -25), createFan(12, -65));

  expect(choices).toEqual(['helmet', 'light']);
});

test('does not flap in gusts around a boundary', async () => {
  const choices = await listChoices(
    generateWind({durationS: 40, levelDb: -32}),
  );

  expect(choices.length).toBeLessThanOrEqual(2);
});

test('speech in a quiet room stays on Light', async () => {
  const speech = mixSignals(readSpeechFixture(), createFan(3, -65));

  expect(await listChoices(createFan(1, -65), speech, speech)).toEqual([
    'light',
  ]);
});

test('reports no choice under a fixed profile', async () => {
  const {chain, statuses, pushSamples} = await createTestChain({
    profile: 'auto',
  });
  await pushSamples(createFan(1, -65));

  chain.configure({profile: 'road'});

  expect(statuses.map(({autoChosen}) => autoChosen)).toEqual(['light', null]);
});
