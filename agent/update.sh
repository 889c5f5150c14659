# shellcheck shell=dash
# Replacing the agent. The new program runs from RAM, watched by the old one,
# and reaches the flash only once it has shown that it can deliver a report.

PROBATION_S=120
# An outage can fail a good program too.
UPDATE_RETRY_S=86400
ON_PROBATION=

end_probation() {
  [ -z "$ON_PROBATION" ] || [ ! -f "$RAM/proven" ] || exit 0
}

passes_probation() {
  rm -f "$RAM/proven"
  sh -n "$1" 2>/dev/null || return
  "$ROOT/bin/sh" "$1" try &
  # shellcheck disable=SC2064 # The process to end is the one just started.
  trap "kill -9 $!; exit" TERM
  wait_for $! "$PROBATION_S"
  trap - TERM
  [ -f "$RAM/proven" ]
}

# try_update SHA256
try_update() {
  local candidate="$RAM/candidate" refused='' refused_at=0
  [ -n "$1" ] && [ -z "$ON_PROBATION" ] && ! on_trial || return 0
  [ ! -f "$RAM/refused-update" ] || read -r refused refused_at <"$RAM/refused-update"
  [ "$1" != "$refused" ] || [ $((NOW - refused_at)) -ge "$UPDATE_RETRY_S" ] || return 0

  download /agent/program "$candidate"
  # A damaged download says nothing about the program: try at the next offer.
  [ "$(checksum "$candidate")" = "$1" ] || return 0

  chmod 755 "$candidate"
  if passes_probation "$candidate" && replace_file "$candidate" "$PROGRAM"; then
    log "Updated the agent"
  else
    echo "$1 $NOW" >"$RAM/refused-update"
    log "The agent's update did not work here, and was left out"
  fi
  rm -f "$candidate"
  # Either way, start afresh from what the candidate left in the queue.
  exec "$ROOT/bin/sh" "$PROGRAM" run
}
