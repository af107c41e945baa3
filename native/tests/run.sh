#!/usr/bin/env bash
# Builds and runs the C++ tests under AddressSanitizer and UndefinedBehaviorSanitizer.
# Arguments go to GoogleTest, for example --gtest_filter='Socks5*'.
set -euo pipefail

for program in cmake make "${CXX:-c++}" pkg-config; do
  if ! command -v "$program" >/dev/null; then
    echo "The C++ tests require the program $program." >&2
    exit 1
  fi
done

cd "$(dirname "$0")/../.."
build_directory=build/native-tests

cmake -S native/tests -B "$build_directory" --log-level=WARNING
cmake --build "$build_directory" --parallel 2
"$build_directory/leeward_tests" --gtest_brief=1 "$@"
