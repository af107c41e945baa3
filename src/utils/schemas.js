import protobuf from 'protobufjs/minimal';
import * as z from 'zod';
import {DEFAULT_PORT, MAX_PORT, parseAddress} from './address';

export const MAX_SERVER_COUNT = 100;
export const MAX_LABEL_LENGTH = 64;
/** The `proxyId` of a server that uses whichever proxy applies to all. */
export const GLOBAL_PROXY_ID = 'global';
export const PROXY_TYPES = ['socks5', 'http'];

const MAX_USERNAME_LENGTH = 64;
const MAX_PASSWORD_LENGTH = 255;
// SOCKS5 prefixes each credential with a one-byte length (RFC 1929).
const MAX_PROXY_CREDENTIAL_BYTES = 255;

function parseHostField(text, context) {
  let message = 'validation.hostHasPort';
  try {
    const {host, port} = parseAddress(text);
    if (port === null) {
      return host;
    }
  } catch ({code}) {
    message =
      code === 'missingHost'
        ? 'validation.hostRequired'
        : 'validation.hostInvalid';
  }
  context.addIssue({code: 'custom', message});
  return z.NEVER;
}

const hostSchema = z
  .string('validation.hostRequired')
  .transform(parseHostField);

const portSchema = z.preprocess(
  port =>
    typeof port === 'string' && /^\d+$/.test(port.trim()) ? Number(port) : port,
  z
    .int('validation.port')
    .min(1, 'validation.port')
    .max(MAX_PORT, 'validation.port'),
);

const labelSchema = z
  .string()
  .trim()
  .max(MAX_LABEL_LENGTH, 'validation.label')
  .default('');

const fitsProxyCredential = text =>
  protobuf.util.utf8.length(text) <= MAX_PROXY_CREDENTIAL_BYTES;

export const serverFields = {
  label: labelSchema,
  host: hostSchema,
  port: portSchema.default(DEFAULT_PORT),
  username: z
    .string('validation.username')
    .trim()
    .min(1, 'validation.username')
    .max(MAX_USERNAME_LENGTH, 'validation.username'),
  proxyId: z.string().min(1).nullable().default(GLOBAL_PROXY_ID),
};

export const proxyFields = {
  label: labelSchema,
  type: z.enum(PROXY_TYPES),
  host: hostSchema,
  port: portSchema,
  username: z
    .string()
    .trim()
    .refine(fitsProxyCredential, 'validation.proxyCredential')
    .nullish()
    .transform(username => username ?? ''),
  voiceViaProxy: z.boolean().default(true),
  isGlobal: z.boolean().default(false),
};

/**
 * `{label, host, port, username, password, proxyId}`. `port` is text or a
 * number and parses to a number. `proxyId` is null (direct), `GLOBAL_PROXY_ID`
 * or a proxy's id. All text except `password` is trimmed.
 */
export const serverFormSchema = z.object({
  ...serverFields,
  password: z
    .string()
    .max(MAX_PASSWORD_LENGTH, 'validation.password')
    .default(''),
});

/** `{label, type, host, port, username, password, voiceViaProxy, isGlobal}`, parsed like `serverFormSchema`. */
export const proxyFormSchema = z
  .object({
    ...proxyFields,
    password: z
      .string()
      .refine(fitsProxyCredential, 'validation.proxyCredential')
      .default(''),
  })
  .refine(({username, password}) => username !== '' || password === '', {
    path: ['username'],
    error: 'validation.proxyUsernameRequired',
  })
  .refine(({type, username}) => type !== 'http' || !username.includes(':'), {
    path: ['username'],
    error: 'validation.proxyUsernameColon',
  });
