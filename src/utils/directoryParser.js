import {Parser} from 'htmlparser2';
import {DEFAULT_PORT, parseAddress, parsePort} from './address';
import CodedError from './CodedError';
import {forEachInSlices, splitIntoChunks} from './timeSlicing';

const CHUNK_LENGTH = 2048;
const MAX_NAME_LENGTH = 120;

/** Returns null for an entry without a usable address, so that it does not fail the whole list. */
function parseEntry(attributes) {
  try {
    const {host} = parseAddress(attributes.ip ?? '');
    const port = attributes.port ? parsePort(attributes.port) : DEFAULT_PORT;
    const countryCode = (attributes.country_code ?? '').toUpperCase();
    return {
      name: attributes.name?.trim().slice(0, MAX_NAME_LENGTH) || host,
      host,
      port,
      country: attributes.country?.trim() || countryCode,
      countryCode,
    };
  } catch {
    return null;
  }
}

export const getEntryKey = ({host, port}) => `${host} ${port}`;

/** Parses the directory's XML into entries with distinct addresses. `options` are those of forEachInSlices. */
export async function parseDirectory(xml, options) {
  const entriesByKey = new Map();
  const parser = new Parser(
    {
      onopentag(tagName, attributes) {
        const entry = tagName === 'server' && parseEntry(attributes);
        if (entry) {
          entriesByKey.set(getEntryKey(entry), entry);
        }
      },
    },
    {xmlMode: true},
  );
  await forEachInSlices(
    splitIntoChunks(xml, CHUNK_LENGTH),
    chunk => parser.write(chunk),
    options,
  );
  // A captive portal answers with status 200 and a page that lists no server.
  if (entriesByKey.size === 0) {
    throw new CodedError('directoryUnavailable', 'response lists no server');
  }
  return [...entriesByKey.values()];
}
