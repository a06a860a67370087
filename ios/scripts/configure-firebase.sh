#!/bin/sh
# Xcode build phase. GoogleService-Info.plist is optional, so it is not a resource of the project.
set -eu

source_path="$SRCROOT/Hereabouts/GoogleService-Info.plist"
bundled_path="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ ! -f "$source_path" ]; then
  echo "note: Crashlytics is disabled because $source_path does not exist."
  rm -f "$bundled_path"
  exit 0
fi

cp "$source_path" "$bundled_path"
if [ "$CONFIGURATION" = Release ]; then
  # Uploads the debug symbols.
  "$PODS_ROOT/FirebaseCrashlytics/run" -gsp "$source_path"
fi
