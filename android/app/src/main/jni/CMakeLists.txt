cmake_minimum_required(VERSION 3.22)

# React Native loads the library by this name.
project(appmodules)

# With no .cpp file in this directory, React Native supplies its default OnLoad.cpp.
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

add_subdirectory(${CMAKE_CURRENT_SOURCE_DIR}/../../../../../native leeward_native)
target_link_libraries(${CMAKE_PROJECT_NAME} leeward_binding)
