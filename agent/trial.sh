# shellcheck shell=dash disable=SC2034
# A configuration on trial. $TRIAL holds the files to go back to and
# the next "applied" file, whose presence means that the trial is open. It is on
# flash, so that a power cut cannot make a bad change permanent.

TRIAL=$FLASH/trial
# Reloading is not instant: until then, the old settings may be what works.
SETTLE_S=15
TRIAL_S=180
# A weather radar channel must be silent for ten minutes first.
RADAR_TRIAL_S=780
# Longer than another device needs to undo a change of its own, and to report.
OTHERS_TRIAL_S=240
OTHERS_RETURN_S=60
NEXT_REWIRING_AT=0

on_trial() {
  [ -f "$TRIAL/applied" ]
}

open_trial() {
  local package
  rm -rf "$TRIAL" "$RAM/reached" "$RAM/awaited"
  mkdir -p "$TRIAL/config" || return
  for package in $(changed_packages); do
    cp -p "$CONFIG/$package" "$TRIAL/config/" || return
  done
  read_uptime
  echo "$NOW" >"$RAM/trial-started"
  replace_file "$RAM/applied" "$TRIAL/applied"
}

# Prints the first network of ours that is not on the air.
silent_network() {
  local section ifname radio
  # A radio that was down already must not hold back a change that leaves it alone.
  [ -f "$TRIAL/config/wireless" ] || [ -f "$TRIAL/config/network" ] || return 0
  uci -q -X show wireless | enabled_networks | while read -r section ifname radio _; do
    case $section in sitewave_*) ;; *) continue ;; esac
    if ! call "hostapd.$ifname" get_status | grep -q '"status": "ENABLED"'; then
      echo "\"$(uci -q get "wireless.$section.ssid")\" on $radio"
      break
    fi
  done
}

# rewires PACKAGE...: such a change can cut other devices off, which only the server can see.
rewires() {
  local package
  for package; do
    case ${package##*/} in network | firewall | ipsec) return 0 ;; esac
  done
  return 1
}

# The server misses only the devices that it was hearing when a trial began. After
# an outage or a rollback, those behind this one must first be heard again.
let_others_return() {
  NEXT_REWIRING_AT=$((NOW + OTHERS_RETURN_S))
}

describe_trial() {
  local started
  on_trial && rewires "$TRIAL/config/"* && read_first started "$RAM/trial-started" || return 0
  echo "rewired $((NOW - started))"
}

# confirm_trial UPTIME AWAITED: the server has answered a request sent at that
# time, and names the other device that it has not heard since the change, if any.
confirm_trial() {
  local started
  on_trial && read -r started <"$RAM/trial-started" || return 0
  [ "$1" -ge $((started + SETTLE_S)) ] || return 0
  : >"$RAM/reached"
  printf '%s\n' "$2" >"$RAM/awaited"
  [ -z "$2" ] && [ -z "$(silent_network)" ] || return 0
  mv "$TRIAL/applied" "$FLASH/applied" && sync && note_applied
}

# After the wait, the network needs time to start and the server to answer.
listening_for_radar() {
  local until
  read_first until "$RAM/radar"
  [ -n "$until" ] && [ "$NOW" -le $((until + 60)) ]
}

watch_trial() {
  local started age awaited silent
  on_trial || return 0
  read_first started "$RAM/trial-started"
  read_first awaited "$RAM/awaited"
  age=$((NOW - ${started:-0}))
  [ "$age" -ge "$TRIAL_S" ] || return 0
  if [ -n "$awaited" ]; then
    [ "$age" -ge "$OTHERS_TRIAL_S" ] || return 0
    roll_back "$awaited could not reach the server after the change"
  elif [ -f "$RAM/reached" ] && [ "$age" -lt "$RADAR_TRIAL_S" ] && listening_for_radar; then
    return 0
  elif [ -f "$RAM/reached" ] && silent=$(silent_network) && [ -n "$silent" ]; then
    roll_back "The network $silent did not start"
  else
    roll_back "The device could not reach the server after the change"
  fi
  reload_services "a rollback"
  let_others_return
}

# roll_back REASON: safe to repeat, should the power fail in the middle.
roll_back() {
  local token file
  on_trial && read -r token <"$TRIAL/applied" || return 0
  mkdir -p "$RAM"
  for file in "$TRIAL/config/"*; do
    [ -f "$file" ] || continue
    REPLACED="$REPLACED ${file##*/}"
    # With no room for a second copy, overwriting is better than giving up.
    replace_file "$file" "$CONFIG/${file##*/}" || cp "$file" "$CONFIG/" || return
  done
  fail_config "$token" "$1, so it went back to its previous settings"
  rm "$TRIAL/applied" && sync && rm -rf "$TRIAL"
}
