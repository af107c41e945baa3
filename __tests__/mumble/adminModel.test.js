import {
  removeAclEntry,
  updateAclEntry,
} from '../../src/mumble/admin/aclChanges';
import {decodeAcl, encodeAcl} from '../../src/mumble/admin/aclModel';
import {
  formatBanAddress,
  parseBanAddress,
} from '../../src/mumble/admin/banAddress';
import {parseServerTime} from '../../src/mumble/admin/timestamps';
import {formatHex} from '../support/mumble/hex';

const createAcl = (...entries) =>
  decodeAcl({
    channelId: 1,
    acls: entries.map(entry => ({inherited: false, group: 'all', ...entry})),
  });

describe('ACL changes', () => {
  test('keep permission bits and fields that the app does not know', () => {
    const unknownFields = [Uint8Array.of(0xf8, 1, 5)];
    const acl = createAcl({grant: 0x4000, unknownFields});

    const changed = updateAclEntry(
      acl,
      {...acl.entries[0], grant: 0},
      {grant: 8},
    );

    expect(encodeAcl(changed).acls).toMatchObject([
      {grant: 0x4008, unknownFields},
    ]);
  });

  test('find an entry among others for the same group after a reorder', () => {
    const [staleEntry] = createAcl({grant: 1}, {grant: 2}).entries;

    const changed = removeAclEntry(
      createAcl({grant: 2}, {grant: 1}),
      staleEntry,
    );

    expect(changed.entries).toMatchObject([{grant: 2}]);
  });

  test('do not take another entry for the same group for one that was removed', () => {
    const [staleEntry] = createAcl({grant: 1}, {grant: 2}).entries;

    expect(() => removeAclEntry(createAcl({grant: 2}), staleEntry)).toThrow(
      expect.objectContaining({code: 'notFound'}),
    );
  });

  test('a new subject replaces the previous one', () => {
    const acl = createAcl({});

    const changed = updateAclEntry(acl, acl.entries[0], {userId: 7});

    expect(encodeAcl(changed).acls).toMatchObject([{userId: 7, group: null}]);
  });
});

describe('ban addresses', () => {
  test('an IPv4 range is mapped into IPv6', () => {
    const {address, mask} = parseBanAddress('203.0.113.0/24');

    expect([formatHex(address), mask]).toEqual([
      '00000000000000000000ffffcb007100',
      120,
    ]);
  });

  test.each([
    [' 198.51.100.7 ', '198.51.100.7'],
    ['198.51.100.7/32', '198.51.100.7'],
    ['[2001:DB8::1]', '2001:db8::1'],
    ['2001:db8::/32', '2001:db8::/32'],
  ])('"%s" reads as %s', (text, expected) => {
    expect(formatBanAddress(parseBanAddress(text))).toBe(expected);
  });

  test.each([
    '',
    'example.org',
    '1.2.3',
    '1.2.3.4/33',
    '0.0.0.0/0',
    '::/0',
    '1.2.3.4/',
  ])('"%s" is invalid', text => {
    expect(() => parseBanAddress(text)).toThrow(
      expect.objectContaining({code: 'invalidAddress'}),
    );
  });
});

test.each([
  ['2026-06-14T09:12:00', '2026-06-14T09:12:00.000Z'],
  ['2026-06-14T09:12:00Z', '2026-06-14T09:12:00.000Z'],
  ['', null],
  [undefined, null],
])('server time "%s" reads as %s', (text, expected) => {
  expect(parseServerTime(text)).toBe(expected);
});
