#include "net/SrvLookup.h"

#if defined(__APPLE__)

#include <dns_sd.h>

#include <memory>
#include <type_traits>

namespace leeward {
namespace {

struct SrvQuery {
  std::vector<SrvRecord> records;
  bool isComplete = false;
};

void handleQueryReply(DNSServiceRef, DNSServiceFlags flags, uint32_t, DNSServiceErrorType error,
                      const char*, uint16_t type, uint16_t, uint16_t dataLength, const void* data,
                      uint32_t, void* context) {
  auto& query = *static_cast<SrvQuery*>(context);
  if (error != kDNSServiceErr_NoError) {
    query.isComplete = true;
  } else if (type == kDnsTypeSrv && (flags & kDNSServiceFlagsAdd) != 0) {
    if (const auto record = parseSrvRecordData({static_cast<const uint8_t*>(data), dataLength})) {
      query.records.push_back(*record);
    }
    query.isComplete = (flags & kDNSServiceFlagsMoreComing) == 0;
  }
}

}  // namespace

std::vector<SrvRecord> querySystemResolver(const std::string& name, const Waiter& waiter,
                                           double deadlineMs) {
  SrvQuery query;
  DNSServiceRef service = nullptr;
  // Without ReturnIntermediates, a name that has no record produces no reply at all.
  if (DNSServiceQueryRecord(
          &service, kDNSServiceFlagsReturnIntermediates, kDNSServiceInterfaceIndexAny, name.c_str(),
          kDnsTypeSrv, kDnsClassInternet, handleQueryReply, &query) != kDNSServiceErr_NoError) {
    return {};
  }
  const std::unique_ptr<std::remove_pointer_t<DNSServiceRef>, void (*)(DNSServiceRef)> owner(
      service, DNSServiceRefDeallocate);
  while (!query.isComplete && waiter.waitFor(DNSServiceRefSockFD(service), POLLIN, deadlineMs)) {
    if (DNSServiceProcessResult(service) != kDNSServiceErr_NoError) {
      break;
    }
  }
  return query.records;
}

}  // namespace leeward

#else

#include "core/BlockingCall.h"

#if defined(__ANDROID__)
#include <dlfcn.h>
#else
#include <netinet/in.h>
#include <resolv.h>
#endif

namespace leeward {
namespace {

#if defined(__ANDROID__)

// <android/multinetwork.h> declares both functions from API level 29, above the app's minimum.
int queryBlocking(const std::string& name, Bytes& response) {
  using QueryFunction =
      int (*)(uint64_t network, const char* name, int dnsClass, int dnsType, uint32_t flags);
  using ResultFunction = int (*)(int descriptor, int* responseCode, uint8_t* answer, size_t length);
  constexpr uint64_t kDefaultNetwork = 0;

  static void* const library = dlopen("libandroid.so", RTLD_NOW);
  if (library == nullptr) {
    return -1;
  }
  const auto startQuery = reinterpret_cast<QueryFunction>(dlsym(library, "android_res_nquery"));
  const auto readResult = reinterpret_cast<ResultFunction>(dlsym(library, "android_res_nresult"));
  if (startQuery == nullptr || readResult == nullptr) {
    return -1;
  }
  const int descriptor =
      startQuery(kDefaultNetwork, name.c_str(), kDnsClassInternet, kDnsTypeSrv, /*flags=*/0);
  if (descriptor < 0) {
    return -1;
  }
  // Blocks until the response arrives, and closes the descriptor.
  int responseCode = 0;
  return readResult(descriptor, &responseCode, response.data(), response.size());
}

#else

int queryBlocking(const std::string& name, Bytes& response) {
  return res_query(name.c_str(), kDnsClassInternet, kDnsTypeSrv, response.data(),
                   static_cast<int>(response.size()));
}

#endif

}  // namespace

std::vector<SrvRecord> querySystemResolver(const std::string& name, const Waiter& waiter,
                                           double deadlineMs) {
  const auto records = runBlockingCall(waiter, deadlineMs, [name] {
    Bytes response(kMaxDnsMessageBytes);
    const int length = queryBlocking(name, response);
    response.resize(length < 0 ? 0 : std::min(static_cast<size_t>(length), response.size()));
    return parseSrvResponse(response);
  });
  return records.value_or(std::vector<SrvRecord>());
}

}  // namespace leeward

#endif
