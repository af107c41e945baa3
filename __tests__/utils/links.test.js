import fc from 'fast-check';
import linkStrings from '../../src/locales/en/links.json';
import {formatAddress, parseAddress} from '../../src/utils/address';
import {
  formatProxyLink,
  formatServerLink,
  MAX_TEXT_LENGTH,
  parseLink,
} from '../../src/utils/links';

const PROPERTY_OPTIONS = {seed: 6, numRuns: 300};
const FINGERPRINT = 'a1'.repeat(32);

function getErrorCode(parse, text) {
  try {
    parse(text);
    return null;
  } catch (error) {
    return error.code;
  }
}

describe('parseLink', () => {
  test('reads every field of a server link', () => {
    expect(
      parseLink(
        `mumble://ana:p%40ss+1@example.org:50100/a/caf%C3%A9%20%231?title=Alpine%20Riders&token=x&version=1.2.0&fingerprint=${FINGERPRINT}`,
      ),
    ).toEqual({
      kind: 'server',
      host: 'example.org',
      port: 50100,
      username: 'ana',
      password: 'p@ss+1',
      label: 'Alpine Riders',
      channelPath: ['a', 'café #1'],
      tokens: ['x'],
      fingerprint: FINGERPRINT,
    });
  });

  test('defaults the fields that a server link omits', () => {
    expect(parseLink('mumble://example.org')).toEqual({
      kind: 'server',
      host: 'example.org',
      port: 64738,
      username: '',
      password: '',
      label: '',
      channelPath: [],
      tokens: [],
      fingerprint: null,
    });
  });

  test.each([
    '  mumble://example.org/Ride \n',
    'MUMBLE://Example.ORG/Ride',
    'mumble:// example.org/Ride',
    'Join mumble://example.org/Ride, we leave at 9.',
    'We are here (mumble://example.org/Ride).',
    '<mumble://example.org/Ride/>',
    '“mumble://example.org/Ride”',
    '\u200emumble://example.org/Ride\u200e',
    '[Join](mumble://example.org/Ride)',
    'mumble://example.org/Ride?url=100%',
    'mumble://example.org/Ride and the route: https://example.com/?title=Map',
  ])('finds the link in %j', text => {
    expect(parseLink(text)).toMatchObject({
      host: 'example.org',
      channelPath: ['Ride'],
      label: '',
    });
  });

  test('keeps unencoded spaces that precede a parameter', () => {
    expect(
      parseLink('mumble://h/Sunday ride?title=Our club&version=1.2.0 see you'),
    ).toMatchObject({channelPath: ['Sunday ride'], label: 'Our club'});
  });

  test('keeps a closing bracket that belongs to the link', () => {
    expect(parseLink('(mumble://[2001:DB8::1])').host).toBe('2001:db8::1');
  });

  test('splits the user information at the last @', () => {
    expect(parseLink('mumble://ana@club@example.org').username).toBe(
      'ana@club',
    );
  });

  test('reads parameters separated by an HTML entity', () => {
    expect(parseLink('mumble://h?version=1.2.0&amp;title=Club').label).toBe(
      'Club',
    );
  });

  test.each([
    ['https://example.org', 'notALink'],
    ['mumble://', 'missingHost'],
    ['mumble://ana@:1234', 'missingHost'],
    ['mumble://exa$mple.org', 'invalidHost'],
    ['mumble://[2001:db8::zz]', 'invalidHost'],
    ['mumble://example.org:70000', 'invalidPort'],
    ['mumble://example.org:0', 'invalidPort'],
    ['mumble://example.org:1e3', 'invalidPort'],
    ['mumble://example.org/caf%C3', 'invalidEncoding'],
    ['mumble://example.org?fingerprint=a1a1', 'invalidFingerprint'],
    ['mumble://example.org?fingerprint=', 'invalidFingerprint'],
    ['leeward://route?host=a', 'unknownLinkType'],
    ['leeward://proxy?type=socks4&host=a&port=1', 'invalidProxyType'],
    ['leeward://proxy?type=http&port=1', 'missingHost'],
    ['leeward://proxy?type=http&host=a', 'invalidPort'],
  ])('rejects %s with %s', (text, expectedCode) => {
    expect(getErrorCode(parseLink, text)).toBe(expectedCode);
  });

  test('rejects text longer than MAX_TEXT_LENGTH', () => {
    const text = 'mumble://h/'.padEnd(MAX_TEXT_LENGTH + 1, 'a');

    expect(getErrorCode(parseLink, text)).toBe('tooLong');
  });

  test('throws only errors that have a translation', () => {
    const fragment = fc.constantFrom(
      ...'a 1 : / @ ? & = % [ ] proxy type=http host= port= fingerprint='.split(
        ' ',
      ),
    );
    fc.assert(
      fc.property(
        fc.constantFrom('mumble://', 'leeward://'),
        fc.string({unit: fragment}),
        (scheme, body) => {
          expect([null, ...Object.keys(linkStrings.errors)]).toContain(
            getErrorCode(parseLink, scheme + body),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('round trip', () => {
  const unit = fc.oneof(
    fc.string({unit: 'binary', minLength: 1, maxLength: 1}),
    fc.constantFrom(...' /?&=:@#%+.()[]'),
  );
  const text = fc.string({unit});
  const name = fc.string({unit, minLength: 1});
  const commonFields = {
    host: fc.oneof(fc.domain(), fc.ipV4(), fc.constant('2001:db8::1')),
    port: fc.oneof(fc.integer({min: 1, max: 65535}), fc.constant(64738)),
    username: text,
    password: text,
    label: text,
  };
  const serverLink = fc.record({
    ...commonFields,
    kind: fc.constant('server'),
    channelPath: fc.array(name, {maxLength: 4}),
    tokens: fc.array(name, {maxLength: 2}),
    fingerprint: fc.option(fc.stringMatching(/^[0-9a-f]{64}$/)),
  });
  const proxyLink = fc.record({
    ...commonFields,
    kind: fc.constant('proxy'),
    type: fc.constantFrom('http', 'socks5'),
    voiceViaProxy: fc.boolean(),
  });

  test.each([
    ['server', serverLink, formatServerLink],
    ['proxy', proxyLink, formatProxyLink],
  ])('a %s link parses to its fields inside a sentence', (_, link, format) => {
    fc.assert(
      fc.property(link, fields => {
        expect(parseLink(`Join (${format(fields)}). Bye`)).toEqual(fields);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a standard URL parser reads the same server link', () => {
    fc.assert(
      fc.property(serverLink, fields => {
        const url = new URL(formatServerLink(fields));

        expect({
          address: url.host,
          password: decodeURIComponent(url.password),
          label: url.searchParams.get('title') ?? '',
          version: url.searchParams.get('version'),
        }).toEqual({
          address: formatAddress(fields),
          password: fields.password,
          label: fields.label,
          version: '1.2.0',
        });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseAddress', () => {
  test.each([
    [' Example.org ', 'example.org', null],
    ['example.org : 50100', 'example.org', 50100],
    ['[2001:db8::1]:50100', '2001:db8::1', 50100],
    ['2001:0DB8::1', '2001:db8::1', null],
    ['\u202a192.0.2.1:50100\u202c', '192.0.2.1', 50100],
  ])('parses %j', (text, host, port) => {
    expect(parseAddress(text)).toEqual({host, port});
  });

  test('rejects a host with a space', () => {
    expect(getErrorCode(parseAddress, 'my server')).toBe('invalidHost');
  });
});
