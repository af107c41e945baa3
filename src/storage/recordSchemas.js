import * as z from 'zod';
import {MAX_LABEL_LENGTH, proxyFields, serverFields} from '../utils/schemas';

const idSchema = z.string().min(1);
const dateSchema = z.iso.datetime();
const keyStyleSchema = z.enum(['hold', 'toggle']);
const withNullDefault = schema => schema.nullable().default(null);
const labelWithHost = record => ({
  ...record,
  label: record.label || record.host.slice(0, MAX_LABEL_LENGTH),
});

export const serverSchema = z
  .object({
    id: idSchema,
    ...serverFields,
    hasPassword: z.boolean().default(false),
    certFingerprint: withNullDefault(z.string().regex(/^[0-9a-f]{64}$/)),
    certTrustedAt: withNullDefault(dateSchema),
    lastPingMs: withNullDefault(z.number().nonnegative()),
    lastChannelPath: withNullDefault(z.array(z.string())),
    createdAt: dateSchema,
  })
  .transform(labelWithHost);

export const proxySchema = z
  .object({
    id: idSchema,
    ...proxyFields,
    hasPassword: z.boolean().default(false),
  })
  .transform(labelWithHost);

export const userPrefSchema = z.object({
  serverId: idSchema,
  userName: z.string(),
  muted: z.boolean(),
  volumePct: z.int().min(0).max(200),
});

export const audioSettingsSchema = z.object({
  mode: z.enum(['ptt', 'vad', 'open']).default('ptt'),
  profile: z
    .enum(['light', 'road', 'highway', 'helmet', 'auto'])
    .default('auto'),
  vadMarginDb: z.number().min(0).max(40).default(9),
  cuesOn: z.boolean().default(true),
  pttStyle: keyStyleSchema.default('hold'),
  riderCuesOn: z.boolean().default(true),
  volumeFollowsNoise: z.boolean().default(true),
  evenOutRiders: z.boolean().default(true),
  openKeyReminderOn: z.boolean().default(true),
  mixWithOthers: z.boolean().default(true),
  preferredRouteType: withNullDefault(
    z.enum(['bluetooth', 'wired', 'speaker', 'earpiece']),
  ),
});

export const appSettingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  floatingControlsOn: z.boolean().default(false),
  lastUsername: z.string().default(''),
});

export const remoteBindingSchema = z.object({
  id: idSchema,
  deviceName: withNullDefault(z.string()),
  source: z.enum(['mediaButton', 'hidKey', 'ble']),
  keyCode: withNullDefault(z.int()),
  style: keyStyleSchema,
  action: z.enum(['talk', 'replay']).default('talk'),
  hasRelease: z.boolean().default(true),
  ble: withNullDefault(
    z.object({
      deviceId: z.string(),
      characteristicId: z.string(),
      pressValueHex: z.string(),
      releaseValueHex: withNullDefault(z.string()),
    }),
  ),
});

export const recordingSchema = z.object({
  id: idSchema,
  startedAt: dateSchema,
  durationS: z.number().nonnegative(),
  rawPath: z.string(),
  processedPath: z.string(),
  serverLabel: withNullDefault(z.string()),
});

export const identitySchema = z.object({
  certificatePem: z.string().min(1),
  privateKeyPem: z.string().min(1),
});

export const tokensSchema = z.array(z.string());
