# shellcheck shell=dash
# Scheduled downtime. What is off is worked out afresh from the time, never from
# a switch that may have been missed. It is in RAM, so a restart turns all on.

# Made by a hook when NTP has set the clock.
NTP_MARK=$ROOT/tmp/sitewave-clock-set
# What makes a network nameless, hidden and full. See switch_off.
PARKED='ssid=sitewave-off ignore_broadcast_ssid=1 max_num_sta=0'
CHECKED_MINUTE=none

# note_server_time SECONDS
note_server_time() {
  ! is_number "$1" || echo $(($1 - NOW)) >"$RAM/booted-at"
}

# Sets TIME, to nothing if it is unknown: after a power cut the clock is hours off.
read_time() {
  read_first TIME "$RAM/booted-at"
  if [ -n "$TIME" ]; then
    TIME=$((TIME + NOW))
  elif [ -f "$NTP_MARK" ]; then
    TIME=$(date +%s)
  fi
}

lacks_clock() {
  [ -s "$RAM/downtime" ] && [ ! -f "$RAM/booted-at" ] && [ ! -f "$NTP_MARK" ]
}

# Writes "network SECTION" and "client MAC" to $RAM/off.new for whatever should be
# off now. Fails if that is what $RAM/off has.
list_off() {
  awk -v now="$TIME" -v before="$RAM/off" '
    now == "" { exit }
    $1 == "offset" { if (now + 0 >= $2 + 0) offset = $3; next }
    {
      # Unix time began on a Thursday.
      minute = (int((now + offset) / 60) + 4 * 1440) % 10080
      for (i = 3; i <= NF; i++) {
        split($i, range, "-")
        if (minute >= range[1] + 0 && minute < range[2] + 0) { off = off $1 " " $2 "\n"; next }
      }
    }
    END {
      printf "%s", off
      while ((getline line <before) > 0) known = known line "\n"
      exit (off == known)
    }' "$RAM/downtime" >"$RAM/off.new"
}

resting_macs() {
  [ ! -s "$RAM/off" ] || sed -n 's/^client //p' "$RAM/off"
}

# Deleting also undoes what someone else's commit has saved.
switch_on() {
  local option
  uci -q revert "wireless.$1.disabled"
  uci -q delete "wireless.$1.disabled"
  uci -q revert "wireless.$1.hostapd_bss_options"
  uci -q get "wireless.$1.hostapd_bss_options" | grep -qF "$PARKED" || return 0
  for option in $PARKED; do uci -q del_list "wireless.$1.hostapd_bss_options=$option"; done
}

# switch_off SECTION. These Wi-Fi scripts head each network with a comment that
# hostapd counts as part of the one before, so taking a network out would restart
# its neighbour or the radio. While its radio has others, it keeps its place instead.
switch_off() {
  local option
  if grep -qs 'Setup interface' "$ROOT/usr/share/ucode/wifi/ap.uc" &&
    grep -qxF "$(uci -q get "wireless.$1.device")" "$RAM/busy-radios"; then
    # Its beacon goes on, so its clients would not notice that they have been dropped.
    call "hostapd.$(uci -q get "wireless.$1.ifname")" del_client \
      '{"addr":"ff:ff:ff:ff:ff:ff","reason":3,"deauth":true}'
    for option in $PARKED; do uci -q add_list "wireless.$1.hostapd_bss_options=$option"; done
  else
    uci -q set "wireless.$1.disabled=1"
  fi
}

networks_in() {
  awk '$1 == "network" && !seen[$2]++ { print $2 }' "$@"
}

# Nothing is committed, which spares the flash. Fails if nothing changed.
switch_networks() {
  local section before
  before=$(uci -q -X show wireless | sort)
  for section in $(networks_in "$RAM/downtime" "$RAM/off"); do switch_on "$section"; done
  uci -q -X show wireless | enabled_networks | while read -r section _ radio _; do
    grep -qxF "network $section" "$RAM/off.new" || echo "$radio"
  done >"$RAM/busy-radios"
  for section in $(networks_in "$RAM/off.new"); do switch_off "$section"; done
  [ "$(uci -q -X show wireless | sort)" != "$before" ]
}

# Fails if there is nothing to reload.
follow_downtime() {
  local status=1
  : >>"$RAM/off"
  read_time
  list_off
  ! grep -q '^network' "$RAM/downtime" "$RAM/off" || ! switch_networks || status=0
  mv "$RAM/off.new" "$RAM/off"
  refresh_bans
  return "$status"
}

reload_for_schedule() {
  announce_reload "a schedule"
  wifi reload
}

# Schedules switch on the minute.
enforce_downtime() {
  [ -s "$RAM/downtime" ] || return 0
  read_time
  [ "$((${TIME:-0} / 60))" != "$CHECKED_MINUTE" ] || return 0
  CHECKED_MINUTE=$((${TIME:-0} / 60))
  ! list_off || ! follow_downtime || reload_for_schedule
}
