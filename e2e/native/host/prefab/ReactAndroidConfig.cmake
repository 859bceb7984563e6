# Stands in for React Native's prebuilt Android package.
foreach(library jsi reactnative)
  add_library(ReactAndroid::${library} INTERFACE IMPORTED GLOBAL)
  target_link_libraries(ReactAndroid::${library} INTERFACE react_native_core)
endforeach()
