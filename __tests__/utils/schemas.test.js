import validation from '../../src/locales/en/validation.json';
import {proxyFormSchema, serverFormSchema} from '../../src/utils/schemas';

const SERVER = {host: 'voice.example.org', port: '64738', username: 'Sam'};
const PROXY = {type: 'socks5', host: 'proxy.example.org', port: '1080'};

const getMessages = (schema, values) =>
  schema
    .safeParse(values)
    .error.issues.map(
      ({message}) => validation[message.replace('validation.', '')],
    );

test('server input is trimmed and the host lower-cased, and the password is not', () => {
  const values = serverFormSchema.parse({
    label: ' Club ',
    host: ' Voice.Example.ORG ',
    port: ' 50100 ',
    username: ' Sam ',
    password: ' Secret ',
  });

  expect(values).toEqual({
    label: 'Club',
    host: 'voice.example.org',
    port: 50100,
    username: 'Sam',
    password: ' Secret ',
    proxyId: 'global',
  });
});

test('an IPv6 host loses its brackets', () => {
  expect(serverFormSchema.parse({...SERVER, host: '[2001:DB8::1]'}).host).toBe(
    '2001:db8::1',
  );
});

test.each(['1', '65535'])('port %s is accepted', port => {
  expect(serverFormSchema.parse({...SERVER, port}).port).toBe(Number(port));
});

test.each(['70000', '0', '', '-1', '1.5', '1e3', 'abc', '9'.repeat(30)])(
  'port %j is refused with the range',
  port => {
    expect(getMessages(serverFormSchema, {...SERVER, port})[0]).toBe(
      'Port 1–65535',
    );
  },
);

test.each([
  [{host: '  '}, validation.hostRequired],
  [{host: 'voice example'}, validation.hostInvalid],
  [{host: 'a\r\nb'}, validation.hostInvalid],
  [{host: 'voice.example.org:1234'}, validation.hostHasPort],
  [{username: ' '}, validation.username],
  [{username: 'x'.repeat(65)}, validation.username],
  [{label: 'x'.repeat(65)}, validation.label],
])('server input %j is refused with its cause', (changes, expected) => {
  expect(getMessages(serverFormSchema, {...SERVER, ...changes})).toEqual([
    expected,
  ]);
});

test.each([
  [{password: 'secret'}, validation.proxyUsernameRequired],
  [{type: 'http', username: 'a:b'}, validation.proxyUsernameColon],
  [{username: 'rider', password: 'é'.repeat(128)}, validation.proxyCredential],
])('proxy input %# is refused with its cause', (changes, expected) => {
  expect(getMessages(proxyFormSchema, {...PROXY, ...changes})).toEqual([
    expected,
  ]);
});

test('a new proxy carries voice by default', () => {
  expect(proxyFormSchema.parse(PROXY).voiceViaProxy).toBe(true);
});
