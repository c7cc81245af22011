#!/bin/bash
# An Xcode build phase. Fails a Release build when ../.env is incomplete or API_URL is not https.
set -e
[ "$CONFIGURATION" = Release ] || exit 0
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
cd "$SRCROOT/.."
"$NODE_BINARY" --import=tsx scripts/checkReleaseSettings.ts ios
