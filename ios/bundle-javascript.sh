#!/bin/bash
# Xcode build phase. Release builds embed index.js; debug builds load dev/phone from Metro.
set -e

source "$PROJECT_DIR/.xcode.env"
if [[ -f "$PROJECT_DIR/.xcode.env.local" ]]; then
  source "$PROJECT_DIR/.xcode.env.local"
fi

if [[ "$CONFIGURATION" = *Debug* ]]; then
  export SKIP_BUNDLING=1
elif [[ "$EXPO_PUBLIC_API_URL" != https://* ]]; then
  echo "error: EXPO_PUBLIC_API_URL must be an https:// URL, received '$EXPO_PUBLIC_API_URL'. See docs/release.md." >&2
  exit 1
fi

export EXPO_PUBLIC_API_URL
export PROJECT_ROOT="$(dirname "$PROJECT_DIR")"
export ENTRY_FILE="$PROJECT_ROOT/index.js"
# metro.config.js extends Expo's configuration, which requires Expo's bundle command.
export CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export BUNDLE_COMMAND="export:embed"

"$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
