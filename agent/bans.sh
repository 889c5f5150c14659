# shellcheck shell=dash
# Blocked clients. hostapd's bans spare the other clients, unlike its deny list,
# but they expire, and vanish when an interface restarts.
# The file holds the server's token, then one MAC a line.

# Older hostapd overflows above 35 minutes.
BAN_MS=1800000
BAN_RENEWAL_S=600
BANS_RENEWED=-$BAN_RENEWAL_S

# A list that the flash had no room for is in RAM.
bans_file() {
  if [ -f "$RAM/bans" ]; then echo "$RAM/bans"; else echo "$FLASH/bans"; fi
}

blocked_macs() {
  local file
  file=$(bans_file)
  [ ! -f "$file" ] || tail -n +2 "$file"
}

banned_macs() {
  blocked_macs
  resting_macs
}

# ban OBJECT MAC MILLISECONDS: zero lifts the ban.
ban() {
  call "$1" del_client \
    "{\"addr\":\"$2\",\"reason\":1,\"deauth\":true,\"ban_time\":$3}"
}

enforce_bans() {
  local macs object mac held renewing=
  macs=$(banned_macs)
  enforce_cuts "$macs"
  [ -n "$macs" ] || return 0
  if [ $((NOW - BANS_RENEWED)) -ge "$BAN_RENEWAL_S" ]; then
    renewing=1 BANS_RENEWED=$NOW
  fi
  for object in $(access_points); do
    held=
    [ -n "$renewing" ] || held=$(call "$object" list_bans)
    for mac in $macs; do
      case $held in *"$mac"*) ;; *) ban "$object" "$mac" "$BAN_MS" ;; esac
    done
  done
}

# Lifts our bans, except on the MACs in the argument.
lift_bans() {
  local mac object
  for mac in $(banned_macs); do
    case ${1:-} in *"$mac"*) continue ;; esac
    for object in $(access_points); do ban "$object" "$mac" 0; done
  done
}

# replace_bans TOKEN
replace_bans() {
  local macs
  # Single stations only: hostapd takes the broadcast address to mean everyone.
  macs=$(reply_section bans | grep -E '^[0-9a-f][02468ace](:[0-9a-f]{2}){5}$')
  lift_bans "$macs $(resting_macs)"
  printf '%s\n%s\n' "$1" "$macs" >"$RAM/bans"
  ! save bans <"$RAM/bans" || rm "$RAM/bans"
  enforce_bans
}
