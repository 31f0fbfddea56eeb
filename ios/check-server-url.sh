#!/bin/sh
# Xcode build phase: only a Debug build may omit the server's origin or use http.
if [ "$CONFIGURATION" != Debug ] &&
  ! echo "$BAMBALINA_SERVER_URL" | grep -Eq '^https://[a-z0-9.-]+$'; then
  echo "error: BAMBALINA_SERVER_URL must be an https origin without a port or path, but is '$BAMBALINA_SERVER_URL'." >&2
  exit 1
fi
