#include "TestSupport.h"
#include "net/DnsMessage.h"

namespace leeward {
namespace {

// Priority 10, weight 5, port 50100.
const std::string kSrvNumbers = "\x00\x0a\x00\x05\xc3\xb4"s;
// Points at "voice.test" within the question.
const std::string kDomainPointer = "\xc0\x19";

Bytes createDnsResponse(const std::vector<std::pair<uint16_t, std::string>>& answers) {
  constexpr size_t kAnswerCountOffset = 7;
  Bytes message = createSrvQuery(1, "_mumble._tcp.voice.test").value();
  message[kAnswerCountOffset] = static_cast<uint8_t>(answers.size());
  for (const auto& [type, data] : answers) {
    appendBytes(message, viewBytes("\xc0\x0c"));
    appendUint16(message, type);
    appendBytes(message, Bytes{0, 1, 0, 0, 0, 60});
    appendUint16(message, static_cast<uint16_t>(data.size()));
    appendBytes(message, viewBytes(data));
  }
  return message;
}

const std::pair<uint16_t, std::string> kSrvAnswer{kDnsTypeSrv,
                                                  kSrvNumbers + "\x03one" + kDomainPointer};
const SrvRecord kExpectedRecord{"one.voice.test", 50100, 10, 5};

TEST(DnsMessageTest, FollowsCompressionPointers) {
  EXPECT_EQ(parseSrvResponse(createDnsResponse({kSrvAnswer})), std::vector{kExpectedRecord});
}

TEST(DnsMessageTest, SkipsRecordsOfOtherTypes) {
  constexpr uint16_t kCname = 5;

  EXPECT_EQ(parseSrvResponse(createDnsResponse({{kCname, kDomainPointer}, kSrvAnswer})),
            std::vector{kExpectedRecord});
}

TEST(DnsMessageTest, SkipsTheRootTarget) {
  EXPECT_TRUE(parseSrvResponse(createDnsResponse({{kDnsTypeSrv, kSrvNumbers + '\0'}})).empty());
}

TEST(DnsMessageTest, KeepsTheCompleteRecordsOfATruncatedResponse) {
  Bytes message = createDnsResponse({kSrvAnswer, kSrvAnswer});

  message.pop_back();

  EXPECT_EQ(parseSrvResponse(message), std::vector{kExpectedRecord});
}

TEST(DnsMessageTest, ParsesRecordDataOnItsOwn) {
  EXPECT_EQ(parseSrvRecordData(viewBytes(kSrvNumbers + "\x03one\x05voice\x04test\x00"s)),
            kExpectedRecord);
}

TEST(DnsMessageTest, RejectsAPointerLoop) {
  EXPECT_FALSE(parseSrvRecordData(viewBytes(kSrvNumbers + "\xc0\x06")));
}

TEST(DnsMessageTest, CreatesNoQueryForAnInvalidName) {
  EXPECT_FALSE(createSrvQuery(1, "voice..test"));
  EXPECT_FALSE(createSrvQuery(1, std::string(64, 'a') + ".test"));
}

TEST(DnsMessageTest, ReturnsOnlyUsableRecordsFromCorruptResponses) {
  const Bytes message = createDnsResponse({kSrvAnswer, kSrvAnswer});
  std::mt19937 random(1);

  for (int run = 0; run < 3000; run++) {
    for (const SrvRecord& record : parseSrvResponse(corruptBytes(message, random))) {
      EXPECT_NO_THROW(validateHost(record.host));
    }
  }
}

}  // namespace
}  // namespace leeward
