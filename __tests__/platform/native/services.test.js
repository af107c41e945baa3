import {createNativeServices} from '../../../src/platform/native/createNativeServices';
import {createFakeNativeBinding} from '../../support/fakeNativeBinding';

const TARGET = {host: 'voice.example.org', port: 64738};
const DATA_EVENT = {type: 'data', buffer: Uint8Array.of(7).buffer};
let binding;
let network;
let certificates;
let handlers;

beforeEach(() => {
  binding = createFakeNativeBinding();
  ({network, certificates} = createNativeServices(binding));
  handlers = {onOpen: jest.fn(), onData: jest.fn(), onClose: jest.fn()};
});

test('passes only the string fields of a proxy record to the binding', () => {
  const proxy = {type: 'http', host: 'proxy', port: 3128, isGlobal: true};

  network.connectTls({...TARGET, proxy}, handlers);

  expect(binding.connectTls.mock.calls[0][2]).toEqual({
    type: 'http',
    host: 'proxy',
    port: '3128',
    username: '',
    password: '',
  });
});

test('calls no handler after close, also within one batch of events', () => {
  const socket = network.connectTls(TARGET, handlers);
  handlers.onData.mockImplementation(socket.close);

  binding.deliver(DATA_EVENT, DATA_EVENT, {type: 'done'});

  expect(handlers.onData).toHaveBeenCalledTimes(1);
  expect(handlers.onClose).not.toHaveBeenCalled();
});

test('delivers the rest of a batch when a handler throws', () => {
  network.connectTls(TARGET, handlers);
  handlers.onData.mockImplementationOnce(() => {
    throw new Error('handler failed');
  });

  expect(() => binding.deliver(DATA_EVENT, DATA_EVENT)).toThrow('handler');

  expect(handlers.onData).toHaveBeenCalledTimes(2);
});

test('releases the native operation after its last event', () => {
  network.connectTls(TARGET, handlers);

  binding.deliver({type: 'error', fields: {code: 'refused', message: ''}});

  expect(binding.close).toHaveBeenCalledWith(1);
});

test.each(['192.0.2.1', '2001:db8::1', 'localhost', 'garage.local'])(
  'looks up no SRV record for %s',
  async host => {
    expect(await network.resolveSrv(host)).toEqual([]);
    expect(binding.resolveSrv).not.toHaveBeenCalled();
  },
);

test('returns no SRV records when the lookup cannot start', async () => {
  const services = createNativeServices(binding, {
    getDnsServer: () => Promise.reject(new Error('no active network')),
  });

  expect(await services.network.resolveSrv(TARGET.host)).toEqual([]);
});

test('shortens a common name to the 64 characters that X.509 allows', () => {
  certificates.generate('🏍'.repeat(70));

  expect(binding.generateIdentity).toHaveBeenCalledWith('🏍'.repeat(64));
});
