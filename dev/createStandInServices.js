import MumbleTransport from '../src/mumble/MumbleTransport';
import {createFakeDenoiser} from './denoiser/fakeDenoiser';
import {createFakeMumble} from './fakeMumble';
import {createDeviceStandIns} from './standIns/createDeviceStandIns';
import {createFakeCertificates} from './standIns/fakeCertificates';
import {createManualNetworkStatus} from './standIns/manualNetworkStatus';
import {createMemoryFiles} from './standIns/memoryFiles';
import {
  createMemoryKeychain,
  createMemoryKeyValueStore,
} from './standIns/memoryStores';
import {createScheduledAudioDevice} from './standIns/scheduledAudioDevice';
import {createWasmCodec} from './standIns/wasmCodec';

/**
 * Builds the services that need no screen, as on a fresh install, and the fake servers
 * behind them. `overrides` must hold `scheduler`, and may replace any other service.
 */
export async function createStandInServices(overrides) {
  const {scheduler} = overrides;
  const fakeMumble = createFakeMumble({scheduler});
  const services = {
    ...createDeviceStandIns(),
    network: fakeMumble.network,
    codec: overrides.codec ?? (await createWasmCodec()),
    certificates: createFakeCertificates(),
    createTransport: () =>
      new MumbleTransport({network: services.network, scheduler}),
    audioDevice: createScheduledAudioDevice({scheduler}),
    loadDenoiser: async () => createFakeDenoiser(),
    keyValueStore: createMemoryKeyValueStore(),
    keychain: createMemoryKeychain(),
    files: createMemoryFiles(),
    networkStatus: createManualNetworkStatus(),
    ...overrides,
  };
  return {services, fakeMumble};
}
