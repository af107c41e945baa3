cmake_minimum_required(VERSION 3.22)
project(leeward_native_tests LANGUAGES C CXX)

set(sanitizer_flags -fsanitize=address,undefined -fno-sanitize-recover=all)
add_compile_options(${sanitizer_flags} -g1 -Wall -Wextra -Werror)
add_compile_definitions(_GLIBCXX_ASSERTIONS)
add_link_options(${sanitizer_flags})

# One translation unit per target parses the standard, OpenSSL and GoogleTest headers only once.
set(CMAKE_UNITY_BUILD ON)
set(CMAKE_UNITY_BUILD_BATCH_SIZE 0)

add_subdirectory(.. core)

find_package(GTest REQUIRED)
file(GLOB test_sources CONFIGURE_DEPENDS *.cpp)
add_executable(leeward_tests ${test_sources})
target_link_libraries(leeward_tests PRIVATE leeward_core GTest::gtest_main)
