# shellcheck shell=dash disable=SC2034
# Installing and removing the agent.

SERVICE=$ROOT/etc/init.d/sitewave
KEEP_LIST=$ROOT/lib/upgrade/keep.d/sitewave
NTP_HOOK=$ROOT/etc/hotplug.d/ntp/50-sitewave

# OpenWrt has no serial number. The MAC on the label stands in for it, and on
# boards that do not say which one that is, the first wired port's.
find_serial() {
  local mac port
  # shellcheck disable=SC1091
  mac=$(set +u && . "$ROOT/lib/functions.sh" && . "$ROOT/lib/functions/system.sh" && get_mac_label)
  for port in eth0 lan lan1 br-lan; do
    [ -n "$mac" ] || mac=$(cat "$ROOT/sys/class/net/$port/address" 2>/dev/null)
  done
  echo "$mac" | tr 'A-F' 'a-f'
}

# enrol CODE
enrol() {
  prepare_ram
  read_neighbours
  take_report 0 || die "Could not read this device. Sitewave needs the packages ucode, ucode-mod-fs and ucode-mod-ubus."
  {
    print_identity
    printf 'code %s\nserial %s\n' "$1" "$SERIAL"
    cat "$RAM/report"
    echo @end
  } | gzip >"$RAM/request"
  download /agent/enrol "$RAM/reply" --post-file="$RAM/request"
  read_reply || die "No answer from $SERVER. $(download_error)"
  [ "$REPLY_STATUS" != error ] || die "$REPLY_MESSAGE"
}

write_service() {
  cat >"$SERVICE" <<END && chmod 755 "$SERVICE"
#!$ROOT/bin/sh $ROOT/etc/rc.common

# Ahead of the network, so that an unconfirmed change never comes up again.
START=15
USE_PROCD=1

boot() {
  $ROOT/bin/sh $PROGRAM recover
  start
}

start_service() {
  procd_open_instance
  procd_set_param command $ROOT/bin/sh $PROGRAM run
  procd_set_param respawn 3600 5 0
  procd_set_param stderr 1
  procd_close_instance
}
END
}

write_ntp_hook() {
  mkdir -p "${NTP_HOOK%/*}" &&
    echo "[ \"\$ACTION\" != stratum ] || : >$NTP_MARK" >"$NTP_HOOK"
}

# The list names itself, so that it is there for the upgrade after the next too.
write_keep_list() {
  printf '%s\n' /etc/sitewave/ /etc/init.d/sitewave /etc/rc.d/S15sitewave \
    /etc/hotplug.d/ntp/50-sitewave /usr/sbin/sitewave /lib/upgrade/keep.d/sitewave >"$KEEP_LIST"
}

# The old site's Wi-Fi stays on until the new site's configuration replaces it, and
# so does all that restricts it. The token tells the server that there is
# something to take back. SSH keys go at once.
leave_site() {
  local macs
  macs=$(blocked_macs)
  if [ -f "$FLASH/applied" ] || [ -n "$macs" ]; then
    {
      echo elsewhere
      print_applied | awk '/^@/ { dropped = /^@(keys|bans)/ } NR > 1 && !dropped'
      printf '@bans\n%s\n' "$macs"
    } | save applied || return
  fi
  rm -f "$FLASH/bans" "$RAM/bans" "$FLASH/probe"
}

start_afresh() {
  ! on_trial || { roll_back "The agent was set up again" && reload_services "a rollback"; }
  rm -f "$FLASH/failed" "$RAM/failed" "$RAM/interrupted"
  [ -n "$REPLY_RETURNING" ] || leave_site
}

# install_agent SERVER CODE FOLDER: the folder has the authority's certificate.
# Nothing is written to flash unless the server accepts the device.
install_agent() {
  local agent_ram="$RAM" known_key=
  SERVER=$1 RAM=$3/ram AUTHORITY=$3/authority.crt
  # A key is only ever shown to the server that it was made for.
  ! cmp -s "$AUTHORITY" "$FLASH/authority.crt" || read -r _ known_key <"$FLASH/server"
  KEY=${known_key:-$(head -c 32 /dev/urandom | checksum -)}
  SERIAL=$(cat "$FLASH/serial" 2>/dev/null || find_serial)
  enrol "$2"

  [ ! -f "$SERVICE" ] || "$SERVICE" stop 2>/dev/null
  RAM=$agent_ram
  [ -n "$known_key" ] || rm -rf "$RAM/queue" "$RAM/position"
  prepare_ram
  chmod 755 "$0"
  if ! {
    mkdir -p "$FLASH" && start_afresh &&
      echo "$SERIAL" | save serial &&
      echo "$SERVER $KEY" | save server &&
      save authority.crt <"$AUTHORITY" &&
      replace_file "$0" "$PROGRAM" && write_service && write_ntp_hook && write_keep_list &&
      "$SERVICE" enable && sync
  }; then
    die "Could not write the agent to flash. Make some room and paste the line again."
  fi
  "$SERVICE" start

  echo "Sitewave is installed on $SERIAL."
  [ "$REPLY_STATUS" = adopted ] || echo "Now adopt it under Devices in the app."
}

uninstall_agent() {
  # When the server asks, the service is this very process.
  trap '' TERM
  [ -n "${SERVER:-}" ] || "$SERVICE" stop 2>/dev/null
  prepare_ram
  read_uptime
  roll_back "The agent was removed"
  # shellcheck disable=SC2046 # A list of plain names.
  if ! stage_originals $(undo_commands | packages_in) || ! install_staged; then
    die "Could not restore the original settings, so the agent is still installed."
  fi
  rm -f "$FLASH/applied" "$FLASH/bans" "$RAM/bans"
  reload_services "the agent's removal"

  "$SERVICE" disable
  rm -rf "$FLASH" "$RAM" "$FILES" "$PROGRAM" "$NTP_HOOK" "$KEEP_LIST" "$SERVICE"
  # dnsmasq's script leaves these behind for each instance that it has stopped.
  rm -rf "$ROOT/tmp/sitewave_"* "$ROOT/tmp/hosts/dhcp.sitewave_"* "$ROOT/tmp/etc/dnsmasq.conf.sitewave_"*
  sync
  echo "Sitewave is removed, and the original settings are back."
  [ -z "${SERVER:-}" ] || call service delete '{"name":"sitewave"}'
  exit 0
}
