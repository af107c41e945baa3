#pragma once

#include <react/bridging/Bridging.h>

#include "core/EventQueue.h"

/** Conversions between JSI values and the types of Core's methods that React Native lacks. */
namespace facebook::react {

/** Views a typed array without copying. The span is valid until the method returns. */
template <typename Element>
struct Bridging<std::span<Element>> {
  static std::span<Element> fromJs(jsi::Runtime& runtime, const jsi::Object& object) {
    jsi::TypedArray array = object.asTypedArray(runtime);
    const size_t length = array.length(runtime);
    if (length == 0) {
      return {};
    }
    if (array.byteLength(runtime) != length * sizeof(Element)) {
      throw jsi::JSError(runtime, "expected a Uint8Array of bytes or a Float32Array of PCM");
    }
    uint8_t* data = array.buffer(runtime).data(runtime) + array.byteOffset(runtime);
    return {reinterpret_cast<Element*>(data), length};
  }
};

}  // namespace facebook::react

namespace leeward {

/** Hands `bytes` to an ArrayBuffer without copying. */
inline facebook::jsi::Object createArrayBuffer(facebook::jsi::Runtime& runtime, Bytes bytes) {
  struct OwnedBuffer : facebook::jsi::MutableBuffer {
    size_t size() const override { return contents.size(); }
    uint8_t* data() override { return contents.data(); }

    Bytes contents;
  };
  auto buffer = std::make_shared<OwnedBuffer>();
  buffer->contents = std::move(bytes);
  // An empty vector may have no storage, and an ArrayBuffer needs an address.
  buffer->contents.reserve(1);
  return facebook::jsi::ArrayBuffer(runtime, std::move(buffer));
}

}  // namespace leeward
