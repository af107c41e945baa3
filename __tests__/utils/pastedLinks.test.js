import {parseImportableLink} from '../../src/utils/linkImport';
import {formatServerLink, parseLink} from '../../src/utils/links';

const FINGERPRINT = 'a1'.repeat(32);
const INVITATION = formatServerLink({
  host: 'voice.example.org',
  port: 50100,
  label: 'Alpine Riders',
  channelPath: ['Sunday ride'],
  fingerprint: FINGERPRINT,
});

const insertAtEachIndex = (text, insertion) =>
  Array.from(
    text,
    (_, index) => text.slice(0, index) + insertion + text.slice(index),
  );

test.each([
  '_mumble://example.org/Ride_',
  '~mumble://example.org/Ride~',
  '*_mumble://example.org/Ride_*',
  '||mumble://example.org/Ride||',
  '„mumble://example.org/Ride“',
  '{mumble://example.org/Ride}',
  '加入（mumble://example.org/Ride）。谢谢',
  'mumble://example.org/Ride，谢谢',
  'mumble://example.org/Ride—see you',
  '\u2066mumble://example.org/Ride\u2069',
  'mumble://example.org/Ride\nSee you at nine',
  'mumble://example.org/Ride\nThanks\nmumble://other.example?version=1.2.0',
])('finds the link in %j', text => {
  expect(parseLink(text)).toMatchObject({
    host: 'example.org',
    channelPath: ['Ride'],
  });
});

test('keeps a final underscore that no opening one matches', () => {
  expect(parseLink('mumble://h/Ride_').channelPath).toEqual(['Ride_']);
});

test.each([
  ['a zero-width space', '\u200b'],
  ['a soft hyphen', '\u00ad'],
  ['a word joiner', '\u2060'],
  ['a byte order mark', '\ufeff'],
])('ignores %s at any index', (_, character) => {
  for (const text of insertAtEachIndex(INVITATION, character)) {
    expect(parseLink(text)).toEqual(parseLink(INVITATION));
  }
});

test.each([
  ['a mail', '\r\n'],
  ['a quoted mail', '\n> '],
  ['an indented paragraph', '\n    '],
])('joins a link that %s wrapped', (_, lineBreak) => {
  const [scheme, body] = INVITATION.split('://');
  for (const wrappedBody of insertAtEachIndex(body, lineBreak)) {
    expect(parseLink(`Hi\n${scheme}://${wrappedBody}\nBye`)).toEqual(
      parseLink(INVITATION),
    );
  }
});

test('joins a proxy link that is wrapped inside its last value', () => {
  const text = 'leeward://proxy?type=http&host=h&port=80\n80&voice=pro\nxy';

  expect(parseLink(text)).toMatchObject({port: 8080, voiceViaProxy: true});
});

test('keeps the pin of a link in capitals with an unencoded space', () => {
  const text = `MUMBLE://H/SUNDAY RIDE?FINGERPRINT=${FINGERPRINT.toUpperCase()}`;

  expect(parseLink(text).fingerprint).toBe(FINGERPRINT);
});

test.each([
  ['mumble://München.example', 'xn--mnchen-3ya.example'],
  ['mumble://mu\u0308nchen.example', 'xn--mnchen-3ya.example'],
  ['mumble://m%C3%BCnchen.example', 'xn--mnchen-3ya.example'],
  ['mumble://пример.example:50100', 'xn--e1afmkfd.example'],
  ['mumble://ｅｘａｍｐｌｅ.org', 'example.org'],
])('converts the host of %s to ASCII', (text, host) => {
  expect(parseLink(text).host).toBe(host);
});

test.each(['mumble://example.org👍', 'mumble://example.org’s'])(
  'does not make a host name of the symbol in %s',
  text => {
    expect(() => parseLink(text)).toThrow(
      expect.objectContaining({code: 'invalidHost'}),
    );
  },
);

test('a title that is cut inside an emoji can be shared again', () => {
  const link = parseImportableLink(`mumble://h?title=${'a'.repeat(63)}🏍`);

  expect(parseLink(formatServerLink(link)).label).toBe('a'.repeat(63));
});
