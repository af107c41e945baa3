#pragma once

#include <napi.h>

#include <algorithm>

#include "core/EventQueue.h"

/** Conversions between Node-API values and the types of Core's methods. */
namespace leeward::addon {

template <typename Type>
Type fromJs(Napi::Value value);

template <>
inline int fromJs(Napi::Value value) {
  return value.As<Napi::Number>().Int32Value();
}

template <>
inline double fromJs(Napi::Value value) {
  return value.As<Napi::Number>().DoubleValue();
}

template <>
inline std::string fromJs(Napi::Value value) {
  return value.As<Napi::String>().Utf8Value();
}

template <>
inline Fields fromJs(Napi::Value value) {
  const auto object = value.As<Napi::Object>();
  const Napi::Array names = object.GetPropertyNames();
  Fields fields;
  for (uint32_t index = 0; index < names.Length(); index++) {
    const Napi::Value name = names.Get(index);
    fields[fromJs<std::string>(name)] = fromJs<std::string>(object.Get(name));
  }
  return fields;
}

template <typename Element>
std::span<Element> viewTypedArray(Napi::Value value, napi_typedarray_type expectedType) {
  if (!value.IsTypedArray() || value.As<Napi::TypedArray>().TypedArrayType() != expectedType) {
    throw Napi::TypeError::New(value.Env(),
                               "expected a Uint8Array of bytes or a Float32Array of PCM");
  }
  auto array = value.As<Napi::TypedArrayOf<Element>>();
  return {array.Data(), array.ElementLength()};
}

template <>
inline ByteView fromJs(Napi::Value value) {
  return viewTypedArray<uint8_t>(value, napi_uint8_array);
}

template <>
inline std::span<float> fromJs(Napi::Value value) {
  return viewTypedArray<float>(value, napi_float32_array);
}

template <>
inline std::span<const float> fromJs(Napi::Value value) {
  return fromJs<std::span<float>>(value);
}

inline Napi::Value toJs(Napi::Env env, double number) {
  return Napi::Number::New(env, number);
}

inline Napi::Value toJs(Napi::Env env, const Bytes& bytes) {
  auto buffer = Napi::ArrayBuffer::New(env, bytes.size());
  std::copy(bytes.begin(), bytes.end(), static_cast<uint8_t*>(buffer.Data()));
  return buffer;
}

inline Napi::Value toJs(Napi::Env env, const Event& event) {
  auto fields = Napi::Object::New(env);
  for (const auto& [name, value] : event.fields) {
    fields.Set(name, value);
  }
  auto object = Napi::Object::New(env);
  object.Set("operationId", event.operationId);
  object.Set("type", event.type);
  object.Set("fields", fields);
  object.Set("buffer", toJs(env, event.bytes));
  return object;
}

inline Napi::Value toJs(Napi::Env env, const std::vector<Event>& events) {
  auto array = Napi::Array::New(env, events.size());
  for (uint32_t index = 0; index < events.size(); index++) {
    array.Set(index, toJs(env, events[index]));
  }
  return array;
}

}  // namespace leeward::addon
