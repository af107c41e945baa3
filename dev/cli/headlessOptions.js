import {parseArgs} from 'node:util';
import {parseAddress} from '../../src/utils/address';
import {parseLink} from '../../src/utils/links';
import {PROFILE_CHOICES, parseChoice} from './choices';

const MODE_CHOICES = ['ptt', 'vad', 'open'];
const DEFAULT_PROXY_PORTS = {http: 80, socks5: 1080};
const DEFAULT_USERNAME = 'headless';
// The output stays in memory until the end.
const MAX_DURATION_S = 3600;
const USAGE = `Usage: npm run headless -- mumble://user@host:port/channel --duration-seconds S [--input IN.wav] [--output OUT.wav] [--mode ${MODE_CHOICES.join('|')}] [--profile ${PROFILE_CHOICES.join('|')}] [--proxy socks5://user:password@host:port]`;

function parseProxy(text) {
  const url = URL.canParse(text) ? new URL(text) : null;
  const type = url?.protocol.slice(0, -1);
  if (!DEFAULT_PROXY_PORTS[type]) {
    throw new Error('--proxy is not a socks5:// or http:// URL');
  }
  const {host, port} = parseAddress(url.host);
  return {
    type,
    host,
    port: port ?? DEFAULT_PROXY_PORTS[type],
    username: decodeURIComponent(url.username),
    password: decodeURIComponent(url.password),
  };
}

export function parseHeadlessOptions(args) {
  const {values, positionals} = parseArgs({
    args,
    allowPositionals: true,
    options: {
      input: {type: 'string'},
      output: {type: 'string'},
      'duration-seconds': {type: 'string'},
      mode: {type: 'string', default: 'ptt'},
      profile: {type: 'string', default: 'auto'},
      proxy: {type: 'string'},
    },
  });
  const durationText = values['duration-seconds'];
  if (positionals.length !== 1 || durationText === undefined) {
    throw new Error(USAGE);
  }
  const durationS = Number(durationText);
  if (!(durationS > 0 && durationS <= MAX_DURATION_S)) {
    throw new Error(
      `--duration-seconds "${durationText}" is not a number above 0 and up to ${MAX_DURATION_S}`,
    );
  }
  const link = parseLink(positionals[0]);
  if (link.kind !== 'server') {
    throw new Error('URL is not a mumble:// link');
  }
  return {
    link: {...link, username: link.username || DEFAULT_USERNAME},
    proxy: values.proxy === undefined ? null : parseProxy(values.proxy),
    inputPath: values.input,
    outputPath: values.output,
    durationS,
    audioSettings: {
      mode: parseChoice('mode', values.mode, MODE_CHOICES),
      profile: parseChoice('profile', values.profile, PROFILE_CHOICES),
    },
  };
}
