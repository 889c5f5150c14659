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
RADAR_WAIT_SEEN=0

on_trial() {
  [ -f "$TRIAL/applied" ]
}

open_trial() {
  local package
  rm -rf "$TRIAL" "$RAM/reached"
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
  uci -q -X show wireless | enabled_networks | while read -r section ifname radio _; do
    case $section in sitewave_*) ;; *) continue ;; esac
    if ! call "hostapd.$ifname" get_status | grep -q '"status": "ENABLED"'; then
      echo "\"$(uci -q get "wireless.$section.ssid")\" on $radio"
      break
    fi
  done
}

listening_for_radar() {
  local object
  for object in $(access_points); do
    call "$object" get_status
  done | grep -q '"cac_active": true'
}

# confirm_trial UPTIME: the server has answered a request sent at that time.
confirm_trial() {
  local started
  on_trial && read -r started <"$RAM/trial-started" || return 0
  [ "$1" -ge $((started + SETTLE_S)) ] || return 0
  : >"$RAM/reached"
  [ -z "$(silent_network)" ] || return 0
  mv "$TRIAL/applied" "$FLASH/applied" && sync && note_applied
}

watch_trial() {
  local started=0 silent
  on_trial || return 0
  [ ! -f "$RAM/trial-started" ] || read -r started <"$RAM/trial-started"
  [ $((NOW - started)) -ge "$TRIAL_S" ] || return 0
  if [ -f "$RAM/reached" ] && [ $((NOW - started)) -lt "$RADAR_TRIAL_S" ]; then
    if listening_for_radar; then
      RADAR_WAIT_SEEN=$NOW
    fi
    # After the wait, the network needs time to start and the server to answer.
    [ $((NOW - RADAR_WAIT_SEEN)) -gt 60 ] || return 0
  fi
  silent=$(silent_network)
  if [ -f "$RAM/reached" ] && [ -n "$silent" ]; then
    roll_back "The network $silent did not start"
  else
    roll_back "The device could not reach the server after the change"
  fi
  reload_services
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
