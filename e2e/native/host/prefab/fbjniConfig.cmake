# Empty, because the module has no Java side.
add_library(fbjni::fbjni INTERFACE IMPORTED GLOBAL)
