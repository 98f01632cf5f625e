#!/usr/bin/env bash
# Parses every Swift file, then compiles the framework-free core and runs it on the fixtures. Requires swiftc 6.
set -euo pipefail
cd "$(dirname "$0")/../../.."
build_directory=$(mktemp -d)
trap 'rm -rf "$build_directory"' EXIT

find modules targets -name '*.swift' -print0 | xargs -0 -n 1 swiftc -parse
swiftc -warnings-as-errors modules/lock-screen/ios/Core/*.swift test/native/swift/main.swift -o "$build_directory/run"
"$build_directory/run" test/native/lockScreenFixtures.json
