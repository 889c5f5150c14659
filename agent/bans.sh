# shellcheck shell=dash
# Blocked clients. hostapd's bans spare the other clients, unlike its deny list,
# but they expire, and vanish when an interface restarts.
# The file holds the server's token, then one MAC a line.

BAN_RENEWAL_S=600
BANS_RENEWED=-$BAN_RENEWAL_S
BANS_PAUSED_UNTIL=0

# Sets BANS_FILE. A list that the flash had no room for is in RAM.
find_bans() {
  BANS_FILE=$FLASH/bans
  [ ! -f "$RAM/bans" ] || BANS_FILE=$RAM/bans
}

# A device that has changed sites holds the old site's bans in its configuration.
blocked_macs() {
  find_bans
  [ ! -f "$BANS_FILE" ] || tail -n +2 "$BANS_FILE"
  config_part bans
}

# send_bans WANTED BEFORE
send_bans() {
  local mode=
  if [ "$NOW" -lt "$BANS_PAUSED_UNTIL" ]; then
    mode=kick
  elif [ $((NOW - BANS_RENEWED)) -ge "$BAN_RENEWAL_S" ]; then
    mode=renew BANS_RENEWED=$NOW
  fi
  run_ucode bans "$1" "$2" "$mode"
}

# hostapd keeps a ban's timer when it frees the interface, and may crash when that
# fires. So no ban stands during a reload, and a banned client is only sent away.
pause_bans() {
  read_uptime
  BANS_PAUSED_UNTIL=$((NOW + SETTLE_S))
  [ ! -s "$RAM/banned" ] || send_bans "$RAM/banned" /dev/null
}

# Works out $RAM/banned afresh, and puts it in force.
refresh_bans() {
  { blocked_macs && resting_macs; } | grep . >"$RAM/banned.new"
  if [ -s "$RAM/banned" ] || [ -s "$RAM/banned.new" ]; then
    send_bans "$RAM/banned.new" "$RAM/banned"
  fi
  mv "$RAM/banned.new" "$RAM/banned"
  read_neighbours
  block_at_router
}

enforce_bans() {
  [ ! -s "$RAM/banned" ] || send_bans "$RAM/banned" /dev/null
  block_at_router
}

# replace_bans TOKEN
replace_bans() {
  # Single stations only: hostapd takes the broadcast address to mean everyone.
  { echo "$1" && reply_section bans | grep -E '^[0-9a-f][02468ace](:[0-9a-f]{2}){5}$'; } >"$RAM/bans"
  ! save bans <"$RAM/bans" || rm "$RAM/bans"
  refresh_bans
}
