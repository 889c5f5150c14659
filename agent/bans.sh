# shellcheck shell=dash
# Blocked clients. hostapd's bans spare the other clients, unlike its deny list,
# but they expire, and vanish when an interface restarts.
# The file holds the server's token, then one MAC a line.

BAN_RENEWAL_S=600
BANS_RENEWED=-$BAN_RENEWAL_S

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

# Works out $RAM/banned afresh, and puts it in force.
refresh_bans() {
  { blocked_macs && resting_macs; } | grep . >"$RAM/banned.new"
  if [ -s "$RAM/banned" ] || [ -s "$RAM/banned.new" ]; then
    run_ucode bans "$RAM/banned.new" "$RAM/banned"
  fi
  mv "$RAM/banned.new" "$RAM/banned"
  read_neighbours
  block_at_router
}

enforce_bans() {
  local renew=
  if [ -s "$RAM/banned" ]; then
    [ $((NOW - BANS_RENEWED)) -lt "$BAN_RENEWAL_S" ] || renew=renew BANS_RENEWED=$NOW
    run_ucode bans "$RAM/banned" /dev/null "$renew"
  fi
  block_at_router
}

# replace_bans TOKEN
replace_bans() {
  # Single stations only: hostapd takes the broadcast address to mean everyone.
  { echo "$1" && reply_section bans | grep -E '^[0-9a-f][02468ace](:[0-9a-f]{2}){5}$'; } >"$RAM/bans"
  ! save bans <"$RAM/bans" || rm "$RAM/bans"
  refresh_bans
}
