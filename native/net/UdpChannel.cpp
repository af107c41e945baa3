#include "net/UdpChannel.h"

#include <array>

#include "core/Clock.h"
#include "net/Socks5.h"

namespace leeward {
namespace {

// Twice Mumble's limit, so that a truncated datagram is still recognisably oversized.
using DatagramBuffer = std::array<uint8_t, 2048>;

/** Opens a socket to the first routable address of each family. */
std::vector<Socket> openUdpSockets(const Endpoint& target, const Waiter& waiter) {
  std::vector<Socket> sockets;
  std::vector<int> families;
  std::string failure;
  for (const Address& address : resolveEndpoint(target, waiter, readClockMs() + kDialTimeoutMs)) {
    if (std::find(families.begin(), families.end(), address.getFamily()) != families.end()) {
      continue;
    }
    try {
      sockets.push_back(Socket::startConnect(address, SOCK_DGRAM));
      families.push_back(address.getFamily());
    } catch (const CodedError& error) {
      failure = error.what();
    }
  }
  if (sockets.empty()) {
    throw CodedError("unreachable", failure);
  }
  return sockets;
}

void sendOutgoing(Operation& operation, const std::vector<Socket>& sockets, const Bytes& header) {
  for (const Bytes& payload : operation.takeOutgoing()) {
    Bytes datagram = header;
    appendBytes(datagram, payload);
    for (const Socket& socket : sockets) {
      socket.sendDatagram(datagram);
    }
  }
  operation.setBufferedByteCount(0);
}

std::vector<pollfd> createReadDescriptors(const std::vector<Socket>& sockets) {
  std::vector<pollfd> descriptors;
  for (const Socket& socket : sockets) {
    descriptors.push_back({socket.getDescriptor(), POLLIN, 0});
  }
  return descriptors;
}

/** Receives one datagram, and keeps only the socket that it came from: that family works. */
std::optional<ByteView> receiveFromAny(std::vector<Socket>& sockets,
                                       const std::vector<pollfd>& descriptors,
                                       DatagramBuffer& buffer) {
  for (size_t index = 0; index < sockets.size(); index++) {
    if (descriptors[index].revents == 0) {
      continue;
    }
    if (const auto datagram = sockets[index].receiveDatagram(buffer)) {
      std::rotate(sockets.begin(), sockets.begin() + static_cast<ptrdiff_t>(index), sockets.end());
      sockets.erase(sockets.begin() + 1, sockets.end());
      return datagram;
    }
  }
  return std::nullopt;
}

}  // namespace

void runDirectUdpChannel(Operation& operation, const Endpoint& target) {
  std::vector<Socket> sockets = openUdpSockets(target, operation.getWaiter());
  DatagramBuffer buffer;
  while (true) {
    sendOutgoing(operation, sockets, {});
    std::vector<pollfd> descriptors = createReadDescriptors(sockets);
    operation.waitForIo(descriptors);
    if (const auto datagram = receiveFromAny(sockets, descriptors, buffer)) {
      operation.emit("data", {}, copyBytes(*datagram));
    }
  }
}

void runProxiedUdpChannel(Operation& operation, const ProxyDialer& dialer, const Endpoint& target) {
  const Bytes header = socks5::createDatagramHeader(target);
  const UdpAssociation association =
      dialer.associateUdp(operation.getWaiter(), readClockMs() + kDialTimeoutMs);
  std::vector<Socket> sockets = openUdpSockets(association.relay, operation.getWaiter());
  DatagramBuffer buffer;
  while (true) {
    sendOutgoing(operation, sockets, header);
    std::vector<pollfd> descriptors = createReadDescriptors(sockets);
    descriptors.push_back({association.controlSocket.getDescriptor(), POLLIN, 0});
    operation.waitForIo(descriptors);
    if (descriptors.back().revents != 0) {
      // Throws connectionLost when the proxy has ended the association.
      association.controlSocket.receiveSome(buffer);
    }
    const auto datagram = receiveFromAny(sockets, descriptors, buffer);
    if (const auto payload = datagram ? socks5::getDatagramPayload(*datagram) : std::nullopt) {
      operation.emit("data", {}, copyBytes(*payload));
    }
  }
}

}  // namespace leeward
