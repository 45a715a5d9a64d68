#!/bin/sh
# Xcode build phase: applies the configuration that differs between builds.
set -eu

bundle_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"

# The file is optional, so the Xcode project cannot list it as a resource.
if [ -f "$SRCROOT/GoogleService-Info.plist" ]; then
  cp "$SRCROOT/GoogleService-Info.plist" "$bundle_directory/"
fi

if [ "$CONFIGURATION" = Debug ]; then
  # Metro and the development API use cleartext HTTP.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
else
  for key in apiUrl webUrl; do
    if ! plutil -extract "$key" raw "$SRCROOT/../app.json" | grep -q '^https://'; then
      echo "error: $key in app.json must be an https URL" >&2
      exit 1
    fi
  done
fi
