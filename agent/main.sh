#!/bin/sh
# shellcheck shell=dash disable=SC1091,SC2034
# The Sitewave agent for OpenWrt. It reports what ubus says and applies what the
# server sends. The server joins the files sourced below into this one.

set -u
umask 077

# Empty on a device. Tests keep a whole device in a folder.
ROOT=${SITEWAVE_ROOT:-}
PROGRAM=$ROOT/usr/sbin/sitewave
FLASH=$ROOT/etc/sitewave
RAM=$ROOT/tmp/sitewave
AUTHORITY=$FLASH/authority.crt
INTERVAL_S=10

. ./common.sh
. ./report.sh
. ./queue.sh
. ./exchange.sh
. ./bans.sh
. ./router-blocks.sh
. ./uci.sh
. ./files.sh
. ./downtime.sh
. ./config.sh
. ./trial.sh
. ./update.sh
. ./setup.sh

# The server replaces the copying with the programs' text.
write_ucode() {
  mkdir -p "$RAM/ucode"
  cp ./ucode/*.uc "$RAM/ucode/"
}

# One process owns all state. Only the request, the ping and the listener run in
# the background, so a server that hangs never delays a report.
run() {
  read -r SERVER KEY <"$FLASH/server" || die "Not enrolled: paste an install line."
  prepare_ram
  read_uptime
  ! follow_parts || reload_for_schedule
  [ ! -f "$RAM/interrupted" ] || let_others_return
  REPORT_DUE=$NOW
  while :; do
    if [ "$NOW" -ge "$REPORT_DUE" ]; then
      REPORT_DUE=$((NOW + INTERVAL_S))
      tend_listener
      watch_trial
      enforce_downtime
      read_neighbours
      enforce_bans
      queue_report
      start_probe
      SEND_WANTED=1
    fi
    tend_exchange
    read_uptime
    if [ -n "$REQUEST_PID" ]; then
      sleep 1
    elif [ "$REPORT_DUE" -gt "$NOW" ]; then
      sleep $((REPORT_DUE - NOW))
    fi
    read_uptime
  done
}

show_status() {
  read_uptime
  read -r SERVER KEY <"$FLASH/server" || die "Not enrolled: paste an install line."
  echo "Server: $SERVER"
  echo "Last contact: $(cat "$RAM/contact" 2>/dev/null || echo none)"
  describe_config
  field_from "Clients on a cable are not cut off:" "$RAM/block-failure"
  ! grep -qs ^unsaved "$RAM/lists" || echo "A domain list does not fit on flash, and is kept in RAM."
  ! grep -qs ^missing "$RAM/lists" || echo "A domain list is not enforced until the server sends it."
  ! lacks_clock || echo "The time is unknown, so scheduled downtime is not enforced."
}

recover() {
  mkdir -p "$RAM"
  if on_trial; then
    roll_back "The device restarted before the change was confirmed"
    : >"$RAM/interrupted"
    # The boot has already noted the trial's files as the ones in force, and
    # would see no change if the same were deployed again.
    reload_config
  fi
  place_files >/dev/null
}

case ${1:-} in
  run) run ;;
  try) ON_PROBATION=1 && run ;;
  recover) recover ;;
  install) install_agent "$2" "$3" "$4" ;;
  uninstall) uninstall_agent ;;
  status) show_status ;;
  *) die "Usage: sitewave status | uninstall" ;;
esac
