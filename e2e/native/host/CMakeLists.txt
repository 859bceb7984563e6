# Builds the Opus module for this computer, through the CMake files that React Native uses for Android.
#   -DAPP_DIR            the app's folder
#   -DPROJECT_BUILD_DIR  holds generated/autolinking/src/main/jni/Android-autolinking.cmake, as Gradle's does
cmake_minimum_required(VERSION 3.13)
project(appmodules C CXX)
set(CMAKE_POSITION_INDEPENDENT_CODE ON)

set(COMMON ${APP_DIR}/node_modules/react-native/ReactCommon)
set(REACT_ANDROID_DIR ${APP_DIR}/node_modules/react-native/ReactAndroid)

# The part of React Native that a C++ TurboModule links to, which a phone build gets prebuilt.
add_library(react_native_core STATIC
  ${COMMON}/jsi/jsi/jsi.cpp
  ${COMMON}/react/nativemodule/core/ReactCommon/TurboModule.cpp
  ${COMMON}/react/nativemodule/core/ReactCommon/CxxTurboModuleUtils.cpp)
target_compile_options(react_native_core PUBLIC $<$<COMPILE_LANGUAGE:CXX>:-std=c++20> -DNDEBUG)
target_include_directories(react_native_core SYSTEM PUBLIC
  ${COMMON} ${COMMON}/jsi ${COMMON}/callinvoker ${COMMON}/react/nativemodule/core)

set(ReactAndroid_DIR ${CMAKE_CURRENT_SOURCE_DIR}/prefab)
set(fbjni_DIR ${CMAKE_CURRENT_SOURCE_DIR}/prefab)
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

find_package(PkgConfig REQUIRED)
pkg_check_modules(JSC REQUIRED IMPORTED_TARGET javascriptcoregtk-4.1)
add_executable(run_script runner/main.cpp ${COMMON}/jsc/JSCRuntime.cpp ${COMMON}/jsi/jsi/jsilib-posix.cpp)
target_include_directories(run_script PRIVATE ${COMMON}/jsc)
target_link_libraries(run_script appmodules mosque_opus PkgConfig::JSC)
