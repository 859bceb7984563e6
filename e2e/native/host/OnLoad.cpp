// Stands in for the autolinking.cpp that Gradle generates, and uses the module's headers as that file does.
#include <MosqueOpus.h>
#include <OpusModule.h>

namespace facebook::react {

std::shared_ptr<TurboModule> autolinking_cxxModuleProvider(
    const std::string moduleName,
    const std::shared_ptr<CallInvoker>& jsInvoker) {
  if (moduleName == OpusModule::kModuleName) {
    return std::make_shared<OpusModule>(jsInvoker);
  }
  return MosqueOpus_ModuleProvider(moduleName, nullptr);
}

} // namespace facebook::react
