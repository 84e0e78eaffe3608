#!/bin/bash
# Xcode build phase. Validates the release configuration, applies it to the built
# app and uploads the debug symbols to Crashlytics.
set -eo pipefail

if [[ "$CONFIGURATION" = *Debug* ]]; then
  exit 0
fi

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

cd "$SRCROOT/.."
configuration_json=$("$NODE_BINARY" --no-warnings scripts/printReleaseConfiguration.mjs)

# Without a source map, the release's crash reports cannot be resolved.
if [[ -z "$SOURCEMAP_FILE" ]]; then
  echo "error: Environment variable SOURCEMAP_FILE is not set; see docs/release.md" >&2
  exit 1
fi

google_services_path="$SRCROOT/GoogleService-Info.plist"
if [[ ! -f "$google_services_path" ]]; then
  echo "error: $google_services_path does not exist; see docs/release.md" >&2
  exit 1
fi
cp "$google_services_path" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"

# Google sign-in redirects to a URL scheme that is the client ID in reverse order.
client_id=$("$NODE_BINARY" --print 'JSON.parse(process.argv[1]).googleIosClientId ?? ""' "$configuration_json")
if [[ -n "$client_id" ]]; then
  google_scheme="com.googleusercontent.apps.${client_id%.apps.googleusercontent.com}"
  plutil -replace CFBundleURLTypes.0.CFBundleURLSchemes \
    -json "[\"streamside\", \"$google_scheme\"]" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi

"$PODS_ROOT/FirebaseCrashlytics/run" -gsp "$google_services_path"
