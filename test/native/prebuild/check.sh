#!/usr/bin/env bash
# Regenerates ios/ and android/, and asserts on them. Requires neither SDK.
set -euo pipefail
cd "$(dirname "$0")/../../.."

initial_status=$(git status --porcelain)
CI=1 npx expo prebuild --clean --no-install
diff <(echo "$initial_status") <(echo "$(git status --porcelain)")
npx jest --config '{"roots": ["test/native/prebuild"]}'
