#include "net/ProxyDialer.h"

#include "net/HttpConnect.h"
#include "net/Socks5.h"

namespace leeward {
namespace {

/** Runs `step`, and reports a closed stream as proxyProtocol and a timeout as `timeoutCode`. */
template <typename Step>
auto runProxyStep(const char* timeoutCode, Step step) {
  try {
    return step();
  } catch (const CodedError& error) {
    if (error.code == "timeout") {
      throw CodedError(timeoutCode, "the proxy did not answer before the deadline");
    }
    if (error.code == "connectionLost") {
      throw CodedError("proxyProtocol", std::string("proxy handshake failed: ") + error.what());
    }
    throw;
  }
}

void authenticate(const BlockingStream& stream, const Proxy& proxy) {
  // A SOCKS5 proxy answers the greeting at once, so silence indicates another protocol.
  runProxyStep("proxyProtocol",
               [&] { socks5::authenticate(stream, proxy.username, proxy.password); });
}

}  // namespace

DialResult ProxyDialer::dial(const Endpoint& target, const Waiter& waiter,
                             double deadlineMs) const {
  validateHost(target.host);
  Socket socket = dialProxy(waiter, deadlineMs).socket;
  const BlockingStream stream{socket, waiter, deadlineMs};
  if (proxy_.type == Proxy::Type::kHttp) {
    runProxyStep("proxyTargetUnreachable",
                 [&] { requestHttpTunnel(stream, target, proxy_.username, proxy_.password); });
  } else {
    authenticate(stream, proxy_);
    runProxyStep("proxyTargetUnreachable", [&] { socks5::requestConnect(stream, target); });
  }
  return {std::move(socket), std::nullopt};
}

UdpAssociation ProxyDialer::associateUdp(const Waiter& waiter, double deadlineMs) const {
  if (proxy_.type == Proxy::Type::kHttp) {
    throw CodedError("proxyUdpUnsupported", "an HTTP proxy carries no UDP");
  }
  DialResult control = dialProxy(waiter, deadlineMs);
  const BlockingStream stream{control.socket, waiter, deadlineMs};
  authenticate(stream, proxy_);
  Endpoint relay =
      runProxyStep("proxyUdpUnsupported", [&] { return socks5::requestUdpAssociate(stream); });
  if (relay.host == "0.0.0.0" || relay.host == "::") {
    relay.host = control.remoteAddress ? control.remoteAddress->formatHost() : proxy_.endpoint.host;
  }
  return {std::move(control.socket), relay};
}

DialResult ProxyDialer::dialProxy(const Waiter& waiter, double deadlineMs) const {
  try {
    return dialer_.dial(proxy_.endpoint, waiter, deadlineMs);
  } catch (const CodedError& error) {
    throw CodedError("proxyUnreachable", std::string("cannot reach the proxy: ") + error.what());
  }
}

}  // namespace leeward
