#include "Conversions.h"
#include "core/Core.h"

namespace leeward::addon {
namespace {

struct Binding {
  std::optional<Core> core{std::in_place};
  Napi::ThreadSafeFunction listener;

  /** Lets the process exit exactly when no event can arrive any more. */
  void updateKeepAlive(Napi::Env env) const {
    if (listener == nullptr) {
      return;
    }
    if (core->isActive()) {
      listener.Ref(env);
    } else {
      listener.Unref(env);
    }
  }
};

/** process.exit() skips finalizers but frees OpenSSL's state, so worker threads must stop first. */
struct BindingRegistry {
  ~BindingRegistry() {
    for (const auto& binding : bindings) {
      binding->core.reset();
    }
  }

  std::vector<std::shared_ptr<Binding>> bindings;
} registry;

void setEventListener(const std::shared_ptr<Binding>& binding, const Napi::CallbackInfo& call) {
  if (binding->listener != nullptr) {
    throw Napi::Error::New(call.Env(),
                           "the binding already has a listener; call loadAddon() again");
  }
  // The finalizer runs when Node shuts down, and stops the threads that could call the listener.
  binding->listener = Napi::ThreadSafeFunction::New(
      call.Env(), call[0].As<Napi::Function>(), "LeewardCore", /*maxQueueSize=*/0,
      /*initialThreadCount=*/1, [binding](Napi::Env) { binding->core.reset(); });
  binding->core->setEventListener([listener = binding->listener] { listener.NonBlockingCall(); });
  binding->updateKeepAlive(call.Env());
}

/** Wraps a method of Core, converting each argument and the result by its C++ type. */
template <typename Result, typename... Parameters>
Napi::Function bindMethod(Napi::Env env, const std::shared_ptr<Binding>& binding,
                          Result (Core::*method)(Parameters...)) {
  return Napi::Function::New(env, [binding, method](const Napi::CallbackInfo& call) {
    const auto invoke = [&]<size_t... indices>(std::index_sequence<indices...>) {
      return (binding->core.value().*method)(fromJs<Parameters>(call[indices])...);
    };
    Napi::Value result = call.Env().Undefined();
    if constexpr (std::is_void_v<Result>) {
      invoke(std::index_sequence_for<Parameters...>());
    } else {
      result = toJs(call.Env(), invoke(std::index_sequence_for<Parameters...>()));
    }
    binding->updateKeepAlive(call.Env());
    return result;
  });
}

Napi::Value createBinding(const Napi::CallbackInfo& call) {
  const Napi::Env env = call.Env();
  const auto binding = registry.bindings.emplace_back(std::make_shared<Binding>());
  auto object = Napi::Object::New(env);
  const auto addMethod = [&](const char* name, auto method) {
    object.Set(name, bindMethod(env, binding, method));
  };

  object.Set("setEventListener",
             Napi::Function::New(env, [binding](const Napi::CallbackInfo& info) {
               setEventListener(binding, info);
             }));
  addMethod("takeEvents", &Core::takeEvents);
  addMethod("getTimeMs", &Core::getTimeMs);
  addMethod("setTimer", &Core::setTimer);
  addMethod("clearTimer", &Core::clearTimer);
  addMethod("connectTls", &Core::connectTls);
  addMethod("openUdp", &Core::openUdp);
  addMethod("resolveSrv", &Core::resolveSrv);
  addMethod("send", &Core::send);
  addMethod("getPendingByteCount", &Core::getPendingByteCount);
  addMethod("generateIdentity", &Core::generateIdentity);
  addMethod("describeCertificate", &Core::describeCertificate);
  addMethod("exportPkcs12", &Core::exportPkcs12);
  addMethod("importPkcs12", &Core::importPkcs12);
  addMethod("createEncoder", &Core::createEncoder);
  addMethod("configureEncoder", &Core::configureEncoder);
  addMethod("encode", &Core::encode);
  addMethod("createDecoder", &Core::createDecoder);
  addMethod("decode", &Core::decode);
  addMethod("recover", &Core::recover);
  addMethod("close", &Core::close);
  return object;
}

}  // namespace
}  // namespace leeward::addon

static Napi::Object initializeAddon(Napi::Env env, Napi::Object exports) {
  exports.Set("createBinding", Napi::Function::New(env, leeward::addon::createBinding));
  return exports;
}

NODE_API_MODULE(leeward, initializeAddon)
