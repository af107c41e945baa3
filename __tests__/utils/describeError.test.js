import i18n from '../../src/locales';
import {PERMISSIONS} from '../../src/mumble/permissions';
import CodedError from '../../src/utils/CodedError';
import describeError from '../../src/utils/describeError';

const describeCode = (code, details) =>
  describeError(new CodedError(code, 'technical message', details), i18n.t);

test('each proxy failure has its own message', () => {
  const texts = ['proxyAuthFailed', 'proxyRefused', 'proxyUnreachable'].map(
    code => describeCode(code),
  );

  expect(texts).toEqual([
    expect.stringContaining('username or password'),
    expect.stringContaining('port'),
    expect.stringContaining("can't be reached"),
  ]);
});

test('a refusal names the missing permission', () => {
  expect(
    describeCode('permissionDenied', {
      type: 'permission',
      permission: PERMISSIONS.kick | PERMISSIONS.ban,
    }),
  ).toContain('“Kick”');
});

test('a refusal of an unknown type still reads as a refusal', () => {
  expect(
    describeCode('permissionDenied', {type: 'h9k', permission: null}),
  ).toBe('The server refused that.');
});

test("a server's reason stays text", () => {
  const reason = '<b>$t(common.save)</b> {{text}}';

  expect(describeCode('kicked', {actorName: 'Ana', reason})).toBe(
    `Ana kicked you from the server. Reason: ${reason}`,
  );
});

test('an error without a known code shows its message', () => {
  expect(describeError(new Error('disk full'), i18n.t)).toBe(
    "That didn't work: disk full",
  );
});
