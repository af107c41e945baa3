#include "binding/LeewardCoreModule.h"

/** Runs when libappmodules.so is loaded, before React Native looks up any module. */
__attribute__((constructor)) static void loadLeewardCore() {
  leeward::LeewardCoreModule::registerModule();
}
