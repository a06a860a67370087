#!/bin/sh
# Xcode build phase. The variables of .env arrive as build settings through Config.xcconfig.
set -eu

if [ "$CONFIGURATION" != Release ]; then
  exit 0
fi

api_base_url="${API_BASE_URL:-}"
link_host="${LINK_HOST:-}"
if [ -z "$link_host" ] || [ "${api_base_url%/}" != "https://$link_host" ]; then
  echo "error: A release requires API_BASE_URL=https://<LINK_HOST> in .env, got API_BASE_URL=$api_base_url and LINK_HOST=$link_host."
  exit 1
fi
if [ -z "${MAPBOX_ACCESS_TOKEN:-}" ]; then
  echo "error: A release requires MAPBOX_ACCESS_TOKEN in .env."
  exit 1
fi

# Only debug builds may reach Metro and the development server in cleartext.
/usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking false' \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
