#!/usr/bin/env bash
# Exports both Hermes bundles to dist/, with separate source maps as in a release build, and asserts on them.
set -euo pipefail
cd "$(dirname "$0")/../../.."

npx expo export --platform ios --platform android --source-maps
npx jest --config '{"roots": ["test/native/bundle"]}'
