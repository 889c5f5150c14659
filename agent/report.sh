# shellcheck shell=dash
# Reading the device. ucode/report.uc asks ubus, and takes the rest from files made here.

LAST_LOG_ID=-1
PROBE_PID=
LISTENER_PID=
LISTENER_RETRY_S=60
LISTENER_DUE=0

print_installed() {
  local name
  for name in fw4 dnsmasq swanctl dropbear; do
    ! has_program "$name" || echo "$name"
  done
  [ ! -f "$ROOT/usr/lib/ipsec/plugins/libstrongswan-openssl.so" ] || echo strongswan-openssl
}

# From "NAME: #1, ESTABLISHED, IKEv2, …" and its "  CHILD: #1, reqid 1, INSTALLED, …".
print_tunnels() {
  has_program swanctl && [ -s "$CONFIG/ipsec" ] || return 0
  swanctl --list-sas 2>/dev/null |
    awk -F '[:, ]+' '{ sub(/^ +/, "") } $2 ~ /^#[0-9]+$/ { print $1, ($3 == "reqid" ? $5 : $3) }'
}

read_neighbours() {
  ip neigh show >"$RAM/neighbours"
}

# take_report SEQUENCE: writes $RAM/report, and the id of its last log line to $RAM/log-end.
take_report() {
  print_installed >"$RAM/installed"
  print_tunnels >"$RAM/tunnels"
  read_original_settings
  {
    run_ucode report "$ROOT" "$RAM" "$1" "$LAST_LOG_ID" || return
    print_file "$RAM/probe"
    ! lacks_clock || echo @no-clock
  } >"$RAM/report"
}

forget_facts() {
  rm -f "$RAM/facts/"*
}

start_probe() {
  local host
  read_first host "$FLASH/probe"
  if [ -z "$host" ]; then
    [ ! -f "$RAM/probe" ] || rm "$RAM/probe"
  elif ! is_running "$PROBE_PID"; then
    {
      { echo "@probe $host" && ping -q -c 3 -W 2 -- "$host"; } >"$RAM/probe.new" 2>&1
      exec mv "$RAM/probe.new" "$RAM/probe"
    } &
    PROBE_PID=$!
  fi
}

# The token tells the listener of an earlier agent that it is no longer wanted.
tend_listener() {
  [ -s "$CONFIG/wireless" ] && [ "$NOW" -ge "$LISTENER_DUE" ] || return 0
  ! is_running "$LISTENER_PID" || return 0
  LISTENER_DUE=$((NOW + LISTENER_RETRY_S))
  echo "$$-$UPTIME" >"$RAM/listener"
  while run_ucode listen "$RAM/listener" "$$-$UPTIME" "/proc/$$"; do :; done \
    >/dev/null 2>"$RAM/listener-errors" &
  LISTENER_PID=$!
}
