import CodedError from '../../src/utils/CodedError';
import {parseDirectory} from '../../src/utils/directoryParser';
import {createDirectoryXml} from './directoryXml';

export const DIRECTORY_MODES = ['normal', 'slow', 'unavailable', 'large'];

const SLOW_DELAY_MS = 20000;
const LARGE_ENTRY_COUNT = 3000;

export function createFakeDirectory() {
  let mode = 'normal';
  let requestCount = 0;

  return {
    getRequestCount: () => requestCount,
    setMode(nextMode) {
      mode = nextMode;
    },

    async fetchDirectory(options) {
      requestCount++;
      if (mode === 'unavailable') {
        throw new CodedError('directoryUnavailable', 'mode is unavailable');
      }
      if (mode === 'slow') {
        await new Promise(resolve =>
          options.scheduler.setTimeout(resolve, SLOW_DELAY_MS),
        );
      }
      const entryCount = mode === 'large' ? LARGE_ENTRY_COUNT : undefined;
      return parseDirectory(createDirectoryXml(entryCount), options);
    },
  };
}
