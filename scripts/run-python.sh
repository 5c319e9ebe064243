#!/bin/sh
# Runs the server's Python interpreter in server/ with the given arguments.
cd "$(dirname "$0")/../server" || exit 1

if [ ! -x .venv/bin/python ]; then
  echo "server/.venv is missing. Create it with:" >&2
  echo "  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt -e server" >&2
  exit 1
fi

exec .venv/bin/python "$@"
