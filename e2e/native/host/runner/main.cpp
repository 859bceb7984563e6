// Runs the JavaScript on standard input in React Native's JavaScriptCore runtime, and prints its last value.
// The script finds the real module as the global `opus`.
#include <JSCRuntime.h>
#include <ReactCommon/TurboModule.h>

#include <iostream>
#include <sstream>

namespace facebook::react {
std::shared_ptr<TurboModule> autolinking_cxxModuleProvider(const std::string, const std::shared_ptr<CallInvoker>&);
}

using namespace facebook;

int main() {
  std::stringstream script;
  script << std::cin.rdbuf();

  auto runtime = jsc::makeJSCRuntime();
  auto module = react::autolinking_cxxModuleProvider("MosqueOpus", nullptr);
  runtime->global().setProperty(*runtime, "opus", jsi::Object::createFromHostObject(*runtime, module));
  try {
    auto result = runtime->evaluateJavaScript(std::make_shared<jsi::StringBuffer>(script.str()), "script.js");
    std::cout << result.toString(*runtime).utf8(*runtime);
    return 0;
  } catch (const std::exception& error) {
    std::cerr << error.what() << '\n';
    return 1;
  }
}
