#pragma once

#include "net/Dialer.h"

namespace leeward {

struct Proxy {
  enum class Type { kHttp, kSocks5 };

  Type type;
  Endpoint endpoint;
  /** Empty when the proxy needs no credentials. */
  std::string username;
  std::string password;
};

/** The relay forwards datagrams for as long as `controlSocket` stays open. */
struct UdpAssociation {
  Socket controlSocket;
  Endpoint relay;
};

/** Reaches a target through a proxy, which also resolves its name. It never connects directly. */
class ProxyDialer : public Dialer {
 public:
  /** `dialer` opens the connection to the proxy itself, and must outlive this object. */
  ProxyDialer(Proxy proxy, const Dialer& dialer) : proxy_(std::move(proxy)), dialer_(dialer) {}

  DialResult dial(const Endpoint& target, const Waiter& waiter, double deadlineMs) const override;

  /** Throws proxyUdpUnsupported for an HTTP proxy and for a SOCKS5 proxy that refuses. */
  UdpAssociation associateUdp(const Waiter& waiter, double deadlineMs) const;

 private:
  DialResult dialProxy(const Waiter& waiter, double deadlineMs) const;

  const Proxy proxy_;
  const Dialer& dialer_;
};

}  // namespace leeward
