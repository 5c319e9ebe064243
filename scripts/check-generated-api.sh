#!/bin/sh
# Regenerates the API files and fails if that changes them.
set -eu

print_checksums() {
  cksum server/openapi.json src/services/api/generated/*
}

previous_checksums=$(print_checksums)
npm run --silent api:generate

if [ "$previous_checksums" != "$(print_checksums)" ]; then
  echo "server/openapi.json or src/services/api/generated/ was stale. Commit the regenerated files." >&2
  exit 1
fi
