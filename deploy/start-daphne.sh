#!/bin/sh
# Starts one Daphne process on a loopback port, behind the TLS proxy.
set -eu

port="${1:?Usage: start-daphne.sh PORT}"
cd "$(dirname "$0")/../server"

# Verbosity 0 turns off Daphne's access log, which includes query strings.
exec .venv/bin/daphne \
  --bind 127.0.0.1 --port "$port" \
  --verbosity 0 \
  --websocket-max-message-size 4096 --websocket-max-frame-size 4096 \
  config.asgi:application
