# shellcheck shell=dash
# Scheduled downtime. What is off is worked out afresh from the time, never from
# a switch that may have been missed. It is in RAM, so a restart turns all on.

# Made by a hook when NTP has set the clock.
NTP_MARK=$ROOT/tmp/sitewave-clock-set

# note_server_time SECONDS
note_server_time() {
  ! is_number "$1" || echo $(($1 - NOW)) >"$RAM/booted-at"
}

# Prints nothing if the time is unknown: after a power cut the clock is hours off.
trusted_time() {
  local booted_at
  if [ -f "$RAM/booted-at" ] && read -r booted_at <"$RAM/booted-at"; then
    echo $((booted_at + NOW))
  elif [ -f "$NTP_MARK" ]; then
    date +%s
  fi
}

lacks_clock() {
  [ -s "$RAM/downtime" ] && [ -z "$(trusted_time)" ]
}

# "network SECTION" and "client MAC" for whatever should be off now.
list_off() {
  awk -v now="$(trusted_time)" '
    now == "" { exit }
    $1 == "offset" { if (now + 0 >= $2 + 0) offset = $3; next }
    {
      # Unix time began on a Thursday.
      minute = (int((now + offset) / 60) + 4 * 1440) % 10080
      for (i = 3; i <= NF; i++) {
        split($i, range, "-")
        if (minute >= range[1] + 0 && minute < range[2] + 0) { print $1, $2; next }
      }
    }' "$RAM/downtime"
}

resting_macs() {
  [ ! -s "$RAM/off" ] || sed -n 's/^client //p' "$RAM/off"
}

# Nothing is committed, which spares the flash. Fails if nothing changed.
switch_networks() {
  local section option wanted status=1
  # shellcheck disable=SC2013 # A list of plain names.
  for section in $(awk '$1 == "network" && !seen[$2]++ { print $2 }' "$RAM/downtime" "$RAM/off"); do
    uci -q get "wireless.$section" >/dev/null || continue
    option=wireless.$section.disabled wanted=
    ! grep -qxF "network $section" "$RAM/off.new" || wanted=1
    [ "$(uci -q get "$option")" != "$wanted" ] || continue
    uci -q revert "$option"
    # An empty value also undoes what someone else's commit has saved.
    uci -q set "$option=$wanted"
    status=0
  done
  return "$status"
}

# enforce_downtime [afresh]
enforce_downtime() {
  [ -s "$RAM/downtime" ] || [ -s "$RAM/off" ] || return 0
  : >>"$RAM/off"
  list_off >"$RAM/off.new"
  [ -n "${1:-}" ] || ! cmp -s "$RAM/off.new" "$RAM/off" || return 0
  ! switch_networks || wifi reload
  lift_bans "$(blocked_macs && cat "$RAM/off.new")"
  mv "$RAM/off.new" "$RAM/off"
}
