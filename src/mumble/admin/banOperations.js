import {findReply} from '../control/RequestQueue';
import {formatBanAddress, parseBanAddress} from './banAddress';
import {parseServerTime} from './timestamps';

function describeBan(entry) {
  const {name = '', hash = '', reason = '', start, duration = 0} = entry;
  const address = formatBanAddress(entry);
  return {
    key: JSON.stringify([address, hash, name, start, duration, reason]),
    address,
    name,
    certificateHash: hash,
    reason,
    startedAt: parseServerTime(start),
    durationS: duration,
  };
}

export function createBanOperations({requests, enqueue}) {
  function readBanList() {
    return requests.request(
      'BanList',
      {query: true},
      {getResult: replies => findReply(replies, 'BanList')},
    );
  }

  async function getBans() {
    const {bans = []} = await readBanList();
    return bans.map(describeBan);
  }

  /** A write replaces the whole list, so the change is applied to a fresh copy. Resolves with the new list. */
  function changeBans(getNewEntries) {
    return enqueue(async () => {
      const list = await readBanList();
      await requests.request('BanList', {
        ...list,
        query: false,
        bans: getNewEntries(list.bans ?? []),
      });
      return getBans();
    });
  }

  return {
    getBans,

    /** `address` may have a prefix length; a `durationS` of 0 is permanent. */
    async addBan({address, name = '', reason = '', durationS = 0}) {
      const entry = {
        ...parseBanAddress(address),
        name,
        reason,
        duration: durationS,
      };
      return changeBans(entries => [...entries, entry]);
    },

    removeBan: ({key}) =>
      changeBans(entries =>
        entries.filter(entry => describeBan(entry).key !== key),
      ),
  };
}
