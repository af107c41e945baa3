import {resolveEndpoints} from './endpoints';
import {createDataView} from '../utils/bytes';

const REQUEST_LENGTH = 12;
const REPLY_LENGTH = 24;
const REQUEST_INDEX_OFFSET = 4;
const USER_COUNT_OFFSET = 12;
const MAX_USER_COUNT_OFFSET = 16;
const RETRY_INTERVAL_MS = 700;
const TIMEOUT_MS = 2000;

/**
 * Pings a server without logging in. Resolves with `{pingMs, userCount, maxUserCount}`, or with
 * null if there is no reply, which does not prove that the server is down: owners can disable it.
 */
export async function pingServer({network, scheduler}, address) {
  const [endpoint] = await resolveEndpoints(network, address);
  return new Promise(resolve => {
    const sendTimesMs = [];
    let result = null;

    const socket = network.openUdp(
      {...endpoint, proxy: null},
      {onDatagram: handleReply, onClose: finishPing},
    );
    const cancelRetries = scheduler.setInterval(sendRequest, RETRY_INTERVAL_MS);
    const cancelTimeout = scheduler.setTimeout(finishPing, TIMEOUT_MS);
    sendRequest();

    function sendRequest() {
      const request = new Uint8Array(REQUEST_LENGTH);
      createDataView(request).setUint32(
        REQUEST_INDEX_OFFSET,
        sendTimesMs.length,
      );
      sendTimesMs.push(scheduler.getTimeMs());
      socket.send(request);
    }

    function handleReply(datagram) {
      if (datagram.length !== REPLY_LENGTH) {
        return;
      }
      const reply = createDataView(datagram);
      const sendTimeMs = sendTimesMs[reply.getUint32(REQUEST_INDEX_OFFSET)];
      if (sendTimeMs === undefined) {
        return;
      }
      const isFirstReply = result === null;
      result = {
        pingMs: Math.min(
          Math.round(scheduler.getTimeMs() - sendTimeMs),
          result?.pingMs ?? Infinity,
        ),
        userCount: reply.getUint32(USER_COUNT_OFFSET),
        maxUserCount: reply.getUint32(MAX_USER_COUNT_OFFSET),
      };
      // The first round trip includes the DNS lookup, so a second one is measured.
      if (isFirstReply) {
        sendRequest();
      } else {
        finishPing();
      }
    }

    function finishPing() {
      cancelRetries();
      cancelTimeout();
      socket.close();
      resolve(result);
    }
  });
}
