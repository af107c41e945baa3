#include "binding/LeewardCoreModule.h"

#include <ReactCommon/CxxTurboModuleUtils.h>

namespace leeward {

namespace jsi = facebook::jsi;
namespace react = facebook::react;

jsi::Array LeewardCoreModule::takeEvents(Runtime& runtime) {
  std::vector<Event> events = core_.takeEvents();
  jsi::Array array(runtime, events.size());
  for (size_t index = 0; index < events.size(); index++) {
    Event& event = events[index];
    jsi::Object object(runtime);
    object.setProperty(runtime, "operationId", event.operationId);
    object.setProperty(runtime, "type", jsi::String::createFromAscii(runtime, event.type));
    object.setProperty(runtime, "fields", react::bridging::toJs(runtime, event.fields, jsInvoker_));
    object.setProperty(runtime, "buffer", createArrayBuffer(runtime, std::move(event.bytes)));
    array.setValueAtIndex(runtime, index, std::move(object));
  }
  return array;
}

void LeewardCoreModule::registerModule() {
  react::registerCxxModuleToGlobalModuleMap(
      std::string(kModuleName), [](std::shared_ptr<react::CallInvoker> jsInvoker) {
        return std::make_shared<LeewardCoreModule>(std::move(jsInvoker));
      });
}

}  // namespace leeward
