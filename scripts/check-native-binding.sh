#!/usr/bin/env bash
# Compiles the TurboModule against its codegen output and React Native's headers, without a phone
# SDK. Codegen's static assertions fail if a C++ signature differs from specs/NativeLeewardCore.js.
#
# FOLLY_PREFIX holds folly's headers, which React Native's include:
#   micromamba create --yes --prefix FOLLY_PREFIX --channel conda-forge folly libboost-headers
set -euo pipefail

if [[ $# -ne 1 || ! -d "$1/include/folly" ]]; then
  echo "usage: $0 FOLLY_PREFIX (a directory that contains include/folly)" >&2
  exit 2
fi
folly_prefix=$(realpath "$1")

cd "$(dirname "$0")/.."
library_name=$(node -p "require('./package.json').codegenConfig.name")
output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

node node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js \
  "$output_directory/schema.json" specs/NativeLeewardCore.js
node node_modules/react-native/scripts/generate-specs-cli.js \
  --platform android --libraryType modules --libraryName "$library_name" \
  --schemaPath "$output_directory/schema.json" --outputDir "$output_directory"

react_common=node_modules/react-native/ReactCommon
# React Native's CMake files compile the app's library with the same warning flags.
printf '#include "binding/%s"\n' LeewardCoreModule.cpp AndroidLoader.cpp |
  "${CXX:-c++}" -std=c++20 -Wall -Werror -DGLOG_USE_GLOG_EXPORT -I native \
    -isystem "$output_directory/jni/react/renderer/components/$library_name" \
    -isystem "$react_common" \
    -isystem "$react_common/jsi" \
    -isystem "$react_common/callinvoker" \
    -isystem "$react_common/react/nativemodule/core" \
    -idirafter "$folly_prefix/include" \
    -x c++ -c - -o "$output_directory/binding.o"

echo "The TurboModule compiles against its spec."
