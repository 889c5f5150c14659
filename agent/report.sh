# shellcheck shell=dash
# Reading the device. The server does the parsing.

LOG_CURSOR=-1
LOG_END=-1
PROBE_PID=

access_points() {
  ubus list 'hostapd.*' 2>/dev/null
}

# section HEADER OBJECT METHOD: a call that fails leaves its section empty.
section() {
  echo "@$1"
  call "$2" "$3"
}

# "PORT MAC" for each bridge port behind which there is exactly one station.
print_sole_macs() {
  local members
  for members in "$ROOT/sys/class/net/"*/brif; do
    [ -d "$members" ] || continue
    members=${members%/brif}
    { grep -H . "$members/brif/"*/port_no && brctl showmacs "${members##*/}"; } 2>/dev/null | awk '
      /port_no:/ { depth = split($0, path, "/"); names[substr(path[depth], 9)] = path[depth - 1] }
      $3 == "no" { port = sprintf("0x%x", $1); if (!seen[port, $2]++) count[port]++; macs[port] = $2 }
      END { for (port in count) if (count[port] == 1) print names[port], macs[port] }'
  done | sort
}

print_installed() {
  local name
  for name in fw4 dnsmasq swanctl dropbear; do
    ! has_program "$name" || echo "$name"
  done
  [ ! -f "$ROOT/usr/lib/ipsec/plugins/libstrongswan-openssl.so" ] || echo strongswan-openssl
}

# From "NAME: #1, ESTABLISHED, IKEv2, …" and its "  CHILD: #1, reqid 1, INSTALLED, …".
print_tunnels() {
  ! has_program swanctl || swanctl --list-sas 2>/dev/null |
    awk -F '[:, ]+' '{ sub(/^ +/, "") } $2 ~ /^#[0-9]+$/ { print $1, ($3 == "reqid" ? $5 : $3) }'
}

print_facts() {
  local object
  section board system board
  echo @board-json
  cat "$ROOT/etc/board.json" && echo
  if [ -s "$ROOT/etc/config/wireless" ]; then
    section wireless network.wireless status
  else
    printf '@wireless\n{}\n'
  fi
  for object in $1; do
    section "bss ${object#hostapd.}" "$object" get_status
  done
  section interfaces network.interface dump
  echo @leases
  [ ! -f "$ROOT/tmp/dhcp.leases" ] || cat "$ROOT/tmp/dhcp.leases"
  echo @neighbours
  ip -4 neigh show | awk '$4 == "lladdr" { print $1, $2, $3, $4, $5, $NF }'
  echo @macs
  print_sole_macs
  echo @installed
  print_installed
  echo @tunnels
  print_tunnels
  echo @uci
  print_original_settings
}

print_samples() {
  local object
  for object in $1; do
    section "clients ${object#hostapd.}" "$object" get_clients
  done
  section devices network.device status
  [ ! -f "$ROOT/etc/config/poe" ] || section poe poe info
  [ ! -f "$RAM/probe" ] || cat "$RAM/probe"
  ! lacks_clock || echo @no-clock
}

read_log() {
  call log read "{\"lines\":$1,\"stream\":false}"
}

find_log_end() {
  local newest
  newest=$(read_log 1)
  newest=${newest##*\"id\": }
  newest=${newest%%,*}
  LOG_END=$LOG_CURSOR
  is_number "$newest" || return 0
  # Ids start again when logd does.
  [ "$newest" -ge "$LOG_CURSOR" ] || LOG_CURSOR=-1
  LOG_END=$newest
}

print_log() {
  [ "$LOG_END" -gt "$LOG_CURSOR" ] || return 0
  # The margin is for lines that arrived since the end was found.
  read_log $((LOG_END - LOG_CURSOR + 50)) | awk -v after="$LOG_CURSOR" -v last="$LOG_END" '
    $1 == "\"msg\":" { sub(/^\t+/, ""); message = $0 }
    $1 == "\"id\":" { id = $2 + 0; if (id == after + 1) continuous = 1 }
    $1 == "\"time\":" && id > after && id <= last && message ~ /^"msg": "hostapd(\[[0-9]+\])?: / {
      sub(/,$/, "", $2)
      lines = lines (lines ? "," : "") "{" message "\"id\": " id ",\"time\": " $2 "}"
    }
    END {
      lost = after >= 0 && !continuous
      if (lines || lost) print "@log" (lost ? " lost" : "") "\n{\"log\":[" lines "]}"
    }'
}

# take_report SEQUENCE: writes $RAM/report. The log is read last, so that a
# client never appears or vanishes before the line that says why.
take_report() {
  local objects
  objects=$(access_points)
  read_uptime
  {
    echo "@report $1 $UPTIME $(date +%s)"
    print_samples "$objects"
    print_facts "$objects"
    find_log_end
    print_log
  } >"$RAM/raw" && condense <"$RAM/raw" >"$RAM/report"
}

start_probe() {
  local host=
  [ ! -f "$FLASH/probe" ] || read -r host <"$FLASH/probe"
  if [ -z "$host" ]; then
    [ ! -f "$RAM/probe" ] || rm "$RAM/probe"
  elif ! is_running "$PROBE_PID"; then
    {
      { echo "@probe $host" && ping -q -c 3 -W 2 -- "$host"; } >"$RAM/probe.new" 2>&1
      mv "$RAM/probe.new" "$RAM/probe"
    } &
    PROBE_PID=$!
  fi
}
