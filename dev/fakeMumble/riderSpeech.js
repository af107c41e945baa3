import {PHRASES} from './phrasePackets';

const PACKET_DURATION_MS = 20;
const FRAMES_PER_PACKET = 2;
const CHATTER_INTERVAL_MS = 6000;

/** Makes simulated riders speak, on demand or in turns. */
export function createRiderSpeech(scheduler, servers) {
  const stopFunctionsByRider = new Map();
  let stopChatter = null;
  let turnIndex = 0;

  /** Returns the duration in milliseconds. The phrase repeats to fill `durationMs`. */
  function startSpeech(server, rider, durationMs) {
    const phrase = PHRASES[(rider.session - 1) % PHRASES.length];
    const packetCount = durationMs
      ? Math.ceil(durationMs / PACKET_DURATION_MS)
      : phrase.length;
    const startMs = scheduler.getTimeMs();
    let sentCount = 0;

    // Browser timers run late, so the packet count follows the clock.
    function sendDuePackets() {
      const dueCount = Math.min(
        packetCount,
        Math.floor((scheduler.getTimeMs() - startMs) / PACKET_DURATION_MS) + 1,
      );
      for (; sentCount < dueCount; sentCount++) {
        server.relayVoice(rider, {
          opusData: phrase[sentCount % phrase.length],
          frameNumber: sentCount * FRAMES_PER_PACKET,
          isTerminator: sentCount === packetCount - 1,
        });
      }
      if (sentCount === packetCount || !server.users.has(rider.session)) {
        stopSpeech(rider);
      }
    }

    stopSpeech(rider);
    stopFunctionsByRider.set(
      rider,
      scheduler.setInterval(sendDuePackets, PACKET_DURATION_MS),
    );
    sendDuePackets();
    return packetCount * PACKET_DURATION_MS;
  }

  function stopSpeech(rider) {
    stopFunctionsByRider.get(rider)?.();
    stopFunctionsByRider.delete(rider);
  }

  function startNextTurn() {
    turnIndex++;
    for (const server of servers.values()) {
      const riders = server
        .getClientUsers()
        .flatMap(user => server.getOccupants(user.channelId))
        .filter(user => !user.connection && !user.selfMute);
      if (riders.length > 0) {
        startSpeech(server, riders[turnIndex % riders.length]);
      }
    }
  }

  function setChatter(isOn) {
    stopChatter?.();
    stopChatter = isOn
      ? scheduler.setInterval(startNextTurn, CHATTER_INTERVAL_MS)
      : null;
  }

  return {startSpeech, setChatter};
}
