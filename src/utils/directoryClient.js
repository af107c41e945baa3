import axios from 'axios';
import CodedError from './CodedError';
import {parseDirectory} from './directoryParser';

export const MAX_RESPONSE_BYTES = 2 * 1024 * 1024;

// The first service is reported to answer some clients with HTTP 501; the second serves the same list.
const DIRECTORY_URLS = [
  'https://publist.mumble.info/v1/list',
  'https://mumble.info/list2.cgi',
];

// The HTTP stacks of both platforms send Accept-Encoding: gzip themselves.
const directoryApi = axios.create({
  timeout: 10000,
  responseType: 'text',
  withCredentials: false,
  params: {version: '1.5.735'},
  headers: {Accept: 'text/xml, application/xml'},
});

async function downloadXml(url, signal) {
  const controller = new AbortController();
  const abortDownload = () => controller.abort();
  signal?.addEventListener('abort', abortDownload);
  try {
    const {data} = await directoryApi.get(url, {
      signal: controller.signal,
      // The XMLHttpRequest adapter, which the phone uses, ignores maxContentLength.
      onDownloadProgress({loaded}) {
        if (loaded > MAX_RESPONSE_BYTES) {
          abortDownload();
        }
      },
    });
    // Progress events are throttled, so a fast download can finish between two.
    if (data.length > MAX_RESPONSE_BYTES) {
      throw new RangeError(
        `response length ${data.length} exceeds MAX_RESPONSE_BYTES ${MAX_RESPONSE_BYTES}`,
      );
    }
    return data;
  } finally {
    signal?.removeEventListener('abort', abortDownload);
  }
}

/** Returns a function that fetches the list from the first of `urls` that serves one. */
export function createDirectoryFetcher(urls) {
  return async ({scheduler, signal}) => {
    const failures = [];
    for (const url of urls) {
      if (signal?.aborted) {
        break;
      }
      try {
        const xml = await downloadXml(url, signal);
        return await parseDirectory(xml, {scheduler, signal});
      } catch (error) {
        failures.push(`${url}: ${error.message}`);
      }
    }
    throw new CodedError('directoryUnavailable', failures.join('; '));
  };
}

export const fetchDirectory = createDirectoryFetcher(DIRECTORY_URLS);
