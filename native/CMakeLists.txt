cmake_minimum_required(VERSION 3.22)
project(leeward_native LANGUAGES C CXX)

file(GLOB core_sources CONFIGURE_DEPENDS core/*.cpp codec/*.cpp crypto/*.cpp net/*.cpp)
add_library(leeward_core STATIC ${core_sources})
set_target_properties(leeward_core PROPERTIES POSITION_INDEPENDENT_CODE ON CXX_EXTENSIONS OFF)
target_compile_features(leeward_core PUBLIC cxx_std_20)
target_compile_options(leeward_core PRIVATE -Wall -Wextra -fexceptions -frtti)
target_include_directories(leeward_core PUBLIC ${CMAKE_CURRENT_SOURCE_DIR})

if(ANDROID)
  # LeewardOpus.podspec names the same release.
  include(FetchContent)
  FetchContent_Declare(opus
    URL https://downloads.xiph.org/releases/opus/opus-1.6.1.tar.gz
    URL_HASH SHA256=6ffcb593207be92584df15b32466ed64bbec99109f007c82205f0194572411a1)
  FetchContent_MakeAvailable(opus)
  set_target_properties(opus PROPERTIES POSITION_INDEPENDENT_CODE ON)
  # Unoptimised, the codec would miss its deadlines in debug builds.
  target_compile_options(opus PRIVATE -O2)

  # The prefab package io.github.ronickg:openssl-static, declared in android/app/build.gradle.
  find_package(opensslstatic REQUIRED CONFIG)
  target_link_libraries(leeward_core PUBLIC opensslstatic::ssl opensslstatic::crypto opus dl)
  # Keeps this OpenSSL from interposing on another library's.
  target_link_options(leeward_core INTERFACE "LINKER:--exclude-libs,libssl.a:libcrypto.a")

  # Compiled as part of the app's library, which has React Native's and codegen's headers.
  add_library(leeward_binding INTERFACE)
  target_sources(leeward_binding INTERFACE
    ${CMAKE_CURRENT_SOURCE_DIR}/binding/AndroidLoader.cpp
    ${CMAKE_CURRENT_SOURCE_DIR}/binding/LeewardCoreModule.cpp)
  target_link_libraries(leeward_binding INTERFACE leeward_core)
else()
  find_package(OpenSSL 3.0 REQUIRED)
  find_package(PkgConfig REQUIRED)
  find_package(Threads REQUIRED)
  pkg_check_modules(opus REQUIRED IMPORTED_TARGET opus)
  target_link_libraries(leeward_core PUBLIC OpenSSL::SSL PkgConfig::opus Threads::Threads resolv)
endif()
