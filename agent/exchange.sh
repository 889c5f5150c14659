# shellcheck shell=dash disable=SC2034
# Talking to the server.

SILENCE_S=20
# uclient-fetch limits only silence, so a trickle could last for ever.
REQUEST_LIMIT_S=60
REFUSED_PAUSE_S=60

REQUEST_PID=
REQUEST_STARTED=0
SEND_WANTED=
PAUSED_UNTIL=0
CONTACT=
MOVE_RETRY_S=600
NEXT_MOVE_AT=0

# start_download PATH FILE [OPTION]: sets DOWNLOAD_PID.
start_download() {
  : >"$2"
  uclient-fetch -T "$SILENCE_S" --ca-certificate="$AUTHORITY" -O "$2" ${3:+"$3"} \
    "$SERVER$1" 2>"$RAM/download-errors" &
  DOWNLOAD_PID=$!
}

# download PATH FILE [OPTION]
download() {
  start_download "$@"
  wait_for "$DOWNLOAD_PID" "$REQUEST_LIMIT_S"
}

download_error() {
  grep -i -E 'error|fail|timed out|reset' "$RAM/download-errors" | tail -n 1
}

print_identity() {
  read_uptime
  printf 'protocol 1\nkey %s\nagent %s\nboot %s\nuptime %s\n' \
    "$KEY" "$AGENT_CHECKSUM" "$BOOT_ID" "$UPTIME"
}

print_envelope() {
  print_identity
  echo "server $SERVER"
  describe_config
  find_bans
  field_from bans "$BANS_FILE"
  field_from uncut "$RAM/block-failure"
  print_file "$RAM/lists"
  describe_trial
}

start_request() {
  print_envelope >"$RAM/envelope"
  { gzip <"$RAM/envelope" && print_oldest_reports "$RAM/end.gz"; } >"$RAM/request"
  start_download /agent/report "$RAM/reply" --post-file="$RAM/request"
  REQUEST_PID=$DOWNLOAD_PID
  REQUEST_STARTED=$NOW
  SEND_WANTED=
}

# Sets the REPLY_ variables. Fails if the reply is not whole.
read_reply() {
  local name value within=fields
  REPLY_STATUS='' REPLY_MESSAGE='' REPLY_ACK='' REPLY_NEXT='' REPLY_PROBE=''
  REPLY_UPDATE='' REPLY_COMMAND='' REPLY_REFRESH='' REPLY_TIME='' REPLY_SERVER=''
  REPLY_BANS='' REPLY_CONFIG='' REPLY_UNKNOWN_PART='' REPLY_RETURNING='' REPLY_AWAITED=''
  while read -r name value || [ -n "$name" ]; do
    case $within:$name in
      *:@end) return 0 ;;
      *:@bans) within=bans REPLY_BANS=$value ;;
      *:@config) within=config REPLY_CONFIG=$value ;;
      config:@uci | config:@files | config:@lists | config:@downtime | config:@keys | config:@keep) ;;
      config:@*) REPLY_UNKNOWN_PART=$name ;;
      *:@*) within=other ;;
      fields:status) REPLY_STATUS=$value ;;
      fields:message) REPLY_MESSAGE=$value ;;
      fields:ack) REPLY_ACK=$value ;;
      fields:next) REPLY_NEXT=$value ;;
      fields:probe) REPLY_PROBE=$value ;;
      fields:time) REPLY_TIME=$value ;;
      fields:server) REPLY_SERVER=$value ;;
      fields:update) REPLY_UPDATE=$value ;;
      fields:awaited) REPLY_AWAITED=$value ;;
      fields:returning) REPLY_RETURNING=1 ;;
      fields:refresh) REPLY_REFRESH=1 ;;
      fields:restart | fields:uninstall) REPLY_COMMAND=$name ;;
    esac
  done <"$RAM/reply"
  return 1
}

reply_section() {
  section_named "$1" <"$RAM/reply"
}

# Logs changes only: the log is a small ring that holds clients' events too.
note_contact() {
  [ "$1" = "$CONTACT" ] || log "Server: $1"
  CONTACT=$1
  printf '%s\n' "$1" >"$RAM/contact"
}

follow_acknowledgement() {
  is_number "$REPLY_ACK" && drop_acknowledged "$REPLY_ACK" || return 0
  # The acknowledged reports may all be the old agent's.
  [ -z "$ON_PROBATION" ] || [ -z "$HAS_REPORTED" ] || : >"$RAM/proven"
  if ! queue_is_empty; then
    SEND_WANTED=1
  elif is_number "$REPLY_NEXT" && [ "$REPLY_NEXT" -le 300 ]; then
    REPORT_DUE=$((NOW + REPLY_NEXT))
  fi
}

# move_to URL. The key goes there only once a download without it has passed:
# see install.sh.
move_to() {
  local old="$SERVER"
  [ "$NOW" -ge "$NEXT_MOVE_AT" ] || return 0
  NEXT_MOVE_AT=$((NOW + MOVE_RETRY_S))
  SERVER=$1
  { print_envelope && echo @end; } | gzip >"$RAM/request"
  if download /agent/install "$RAM/reply" && wait "$DOWNLOAD_PID" &&
    download /agent/report "$RAM/reply" --post-file="$RAM/request" &&
    read_reply && [ "$REPLY_STATUS" = adopted ] && echo "$SERVER $KEY" | save server; then
    log "Moved to $SERVER"
    follow_orders
  else
    SERVER=$old
  fi
}

follow_orders() {
  local probe
  # Commands come first: the server sends them only once.
  case $REPLY_COMMAND in
    restart) call system reboot && exit ;;
    uninstall) uninstall_agent ;;
  esac
  end_probation
  read_first probe "$FLASH/probe"
  [ "$probe" = "$REPLY_PROBE" ] || printf '%s\n' "$REPLY_PROBE" | save probe
  [ -z "$REPLY_BANS" ] || replace_bans "$REPLY_BANS"
  confirm_trial "$REQUEST_STARTED" "$REPLY_AWAITED"
  # A newer agent may be needed to understand the configuration.
  try_update "$REPLY_UPDATE"
  if [ -n "$REPLY_CONFIG" ]; then
    try_config "$REPLY_CONFIG"
  else
    fetch_lacking_files
  fi
  # Last, because it takes the place of this reply.
  [ -z "$REPLY_SERVER" ] || move_to "$REPLY_SERVER"
}

finish_request() {
  REQUEST_PID=
  if ! read_reply; then
    note_contact "no answer. $(download_error)"
    let_others_return
  elif [ "$REPLY_STATUS" = adopted ] || [ "$REPLY_STATUS" = pending ]; then
    note_contact "$REPLY_STATUS"
    [ -z "$REPLY_REFRESH" ] || forget_facts
    note_server_time "$REPLY_TIME"
    follow_acknowledgement
    if [ "$REPLY_STATUS" = adopted ]; then
      follow_orders
    else
      end_probation
      try_update "$REPLY_UPDATE"
    fi
  else
    note_contact "refused. ${REPLY_MESSAGE:-It does not know this device: paste a new install line.}"
    PAUSED_UNTIL=$((NOW + REFUSED_PAUSE_S))
  fi
}

tend_exchange() {
  if [ -n "$REQUEST_PID" ]; then
    if is_running "$REQUEST_PID"; then
      [ $((NOW - REQUEST_STARTED)) -lt "$REQUEST_LIMIT_S" ] || kill -9 "$REQUEST_PID"
      return
    fi
    finish_request
  fi
  [ -z "$SEND_WANTED" ] || [ "$NOW" -lt "$PAUSED_UNTIL" ] || start_request
}
