import {PING_INTERVAL_MS} from '../constants';
import {
  decodePacket,
  encodePingPacket,
  encodeVoicePacket,
} from '../wire/voicePacket';
import BandwidthLimiter from './BandwidthLimiter';
import LossMeter from './LossMeter';
import {MAX_MESSAGE_LENGTH} from './Ocb2';
import SendQueue from './SendQueue';
import UdpLink from './UdpLink';

const MAX_MISSED_PING_COUNT = 3;
export const UDP_PING_TIMEOUT_MS = 2000;

/** The first round trip includes the rendering that follows a login, so it is measured again. */
export const EARLY_PING_DELAY_MS = 1000;

// The server sends voice by the path on which it last received voice. These two packets
// select a path and reach no listener: one is empty, the other has an unregistered target.
const SELECT_TUNNEL_PACKET = new Uint8Array(3);
const SELECT_UDP_PACKET = encodeVoicePacket({
  target: 30,
  frameNumber: 0,
  opusData: Uint8Array.of(0xf8, 0xff, 0xfe),
});

/** Carries voice over UDP while its pings are answered, and through the TCP tunnel otherwise. */
export default class VoiceLink {
  constructor({network, scheduler, control, onVoice, onPing}) {
    Object.assign(this, {scheduler, control, onVoice, onPing});
    this.transport = 'tcp';
    this.tcpPingMs = null;
    this.missedPingCount = 0;
    this.isServerTunnelling = true;
    this.startedAtMs = scheduler.getTimeMs();
    this.uplinkLoss = new LossMeter();
    this.downlinkLoss = new LossMeter();
    this.limiter = new BandwidthLimiter();
    this.udp = new UdpLink({
      network,
      scheduler,
      control,
      onPacket: packet => this.handleUdpPacket(packet),
      onResync: () => this.sendUdpPing(),
      onClose: () => this.switchToTunnel(),
    });
    this.queue = new SendQueue({
      scheduler,
      limiter: this.limiter,
      getPendingByteCount: () =>
        this.transport === 'tcp' ? control.getPendingByteCount() : 0,
      send: packet =>
        this.transport === 'tcp'
          ? control.send('UDPTunnel', packet)
          : this.udp.send(packet),
    });
  }

  /** `udpEndpoint` is null when voice may use only the tunnel. */
  start(udpEndpoint) {
    if (udpEndpoint) {
      this.udp.open(udpEndpoint);
    }
    this.cancelPings = this.scheduler.setInterval(
      () => this.sendPings(),
      PING_INTERVAL_MS,
    );
    this.cancelEarlyPings = this.scheduler.setTimeout(() => {
      this.sendTcpPing();
      this.sendUdpPing();
    }, EARLY_PING_DELAY_MS);
    this.sendPings();
  }

  close() {
    this.cancelEarlyPings?.();
    this.cancelPings?.();
    this.cancelPingTimeout?.();
    this.queue.clear();
    this.udp.close();
  }

  /** The server's bandwidth window starts when it accepts the connection. */
  resetBandwidthWindow() {
    this.limiter.startWindow(this.scheduler.getTimeMs());
  }

  setMaxBandwidth(maxBandwidth) {
    this.limiter.maxBandwidth = maxBandwidth;
  }

  sendVoice({opusData, frameNumber, isTerminator}) {
    const packet = encodeVoicePacket({opusData, frameNumber, isTerminator});
    // The server discards a longer packet on either path.
    if (packet.length <= MAX_MESSAGE_LENGTH) {
      this.queue.enqueue(packet);
    }
  }

  handleCryptSetup(message) {
    this.udp.handleCryptSetup(message);
  }

  /** The server stores the counters of every Ping, so all of them must carry the current values. */
  getCounters() {
    return this.udp.getCounters();
  }

  handleTunnelPacket(bytes) {
    const packet = decodePacket(bytes);
    if (packet?.type === 'voice') {
      this.isServerTunnelling = true;
      this.onVoice(packet);
    }
  }

  handleUdpPacket(bytes) {
    const packet = decodePacket(bytes);
    if (packet?.type === 'voice') {
      this.onVoice(packet);
    } else if (packet) {
      this.handleUdpPingReply(packet.timestamp);
    }
  }

  getElapsedMs() {
    return Math.round(this.scheduler.getTimeMs() - this.startedAtMs);
  }

  sendPings() {
    // Repeated with every ping, since one delayed datagram makes the server select UDP again.
    if (this.transport === 'tcp') {
      this.selectTunnel();
    }
    this.sendTcpPing();
    this.sendUdpPing();
    this.cancelPingTimeout?.();
    this.cancelPingTimeout = this.scheduler.setTimeout(() => {
      if (++this.missedPingCount >= MAX_MISSED_PING_COUNT) {
        this.switchToTunnel();
      }
    }, UDP_PING_TIMEOUT_MS);
  }

  sendTcpPing() {
    const sentAtMs = this.getElapsedMs();
    this.control.sendPing(this.getCounters(), reply =>
      this.handleTcpPingReply(reply, sentAtMs),
    );
  }

  sendUdpPing() {
    this.udp.send(encodePingPacket(this.getElapsedMs()));
  }

  handleTcpPingReply(serverCounters, sentAtMs) {
    this.tcpPingMs = this.getElapsedMs() - sentAtMs;
    this.uplinkLoss.addSample(serverCounters);
    this.downlinkLoss.addSample(this.getCounters());
    if (this.transport === 'tcp') {
      this.reportTunnelPing();
    }
  }

  handleUdpPingReply(sentAtMs) {
    this.cancelPingTimeout();
    this.missedPingCount = 0;
    this.transport = 'udp';
    if (this.isServerTunnelling) {
      this.isServerTunnelling = false;
      this.limiter.recordPacket(
        SELECT_UDP_PACKET.length,
        this.scheduler.getTimeMs(),
      );
      this.udp.send(SELECT_UDP_PACKET);
    }
    this.onPing({
      pingMs: Math.max(0, this.getElapsedMs() - sentAtMs),
      transport: 'udp',
      lossPercent: Math.max(
        this.uplinkLoss.getLossPercent(),
        this.downlinkLoss.getLossPercent(),
      ),
    });
  }

  switchToTunnel() {
    if (this.transport === 'udp') {
      this.transport = 'tcp';
      this.selectTunnel();
      this.reportTunnelPing();
    }
  }

  selectTunnel() {
    this.isServerTunnelling = true;
    this.limiter.recordPacket(
      SELECT_TUNNEL_PACKET.length,
      this.scheduler.getTimeMs(),
    );
    this.control.send('UDPTunnel', SELECT_TUNNEL_PACKET);
  }

  reportTunnelPing() {
    this.onPing({pingMs: this.tcpPingMs, transport: 'tcp', lossPercent: 0});
  }
}
