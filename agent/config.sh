# shellcheck shell=dash disable=SC2034
# Putting the configuration that the server offers in place.

# The packages whose files were replaced since the last reload.
REPLACED=
DOWNLOAD_TRIES=3
FAILED_DOWNLOADS=0

describe_config() {
  field_from applied "$FLASH/applied"
  field_from trying "$TRIAL/applied"
  if [ -f "$RAM/failed" ]; then
    field_from failed "$RAM/failed"
  else
    field_from failed "$FLASH/failed"
  fi
  [ ! -f "$RAM/interrupted" ] || echo interrupted
}

forget_failure() {
  rm -f "$FLASH/failed" "$RAM/failed" "$RAM/interrupted"
}

# fail_config TOKEN REASON. The copy in RAM serves when the flash is full.
fail_config() {
  printf '%s %.200s\n' "$1" "$2" | head -n 1 >"$RAM/failed"
  save failed <"$RAM/failed"
  log "Configuration $1 failed: $2"
  SEND_WANTED=1
}

note_applied() {
  rm -rf "$TRIAL"
  drop_unused_files
  save_lists
  SEND_WANTED=1
}

# Fails unless downtime has switched a network, which the caller must then reload.
follow_parts() {
  refresh_files
  write_keys
  config_part downtime >"$RAM/downtime"
  follow_downtime
}

# announce_reload OCCASION: the timeline blames the drops that follow on this line.
announce_reload() {
  pause_bans
  log "Wi-Fi: reloading for $1"
}

# reload_services OCCASION. Not every release reloads strongSwan and PoE by itself.
reload_services() {
  local switched=
  ! follow_parts || switched=1
  case $REPLACED in
    *wireless* | *network*) announce_reload "$1" && { [ -z "$switched" ] || wifi reload; } ;;
    *) [ -z "$switched" ] || reload_for_schedule ;;
  esac
  reload_config
  case $REPLACED in *ipsec*) "$ROOT/etc/init.d/swanctl" restart ;; esac
  case $REPLACED in *poe*) call poe reload ;; esac
  REPLACED=
}

# fw4 skips a rule that it cannot use, and says so only in a warning.
firewall_complaint() {
  local output
  case $REPLACED in *firewall*) ;; *) return 0 ;; esac
  has_program fw4 || return 0
  if output=$(fw4 check 2>&1); then
    echo "$output" | sed -n 's/^\[!\] Section sitewave_[^ ]* //p' | head -n 1
  else
    echo "$output" | grep -v '^\[!\]' | head -n 1 | grep . || echo "no reason given"
  fi
}

# stage_config TOKEN PACKAGE...: prepares the new files, or prints why not.
stage_config() {
  local token="$1" package open_before section
  shift
  stage_originals "$@" 2>&1 || return
  # The owner may have added one on a radio that we switched on.
  open_before=$(show_copy wireless | open_networks && uci -q -X show wireless | open_networks)
  echo "$token" >"$RAM/applied"
  for package in $(packages_in <"$RAM/batch"); do
    if [ ! -f "$CONFIG/$package" ]; then
      echo "The device has no $package configuration"
      return 1
    fi
    derive_undo "$RAM/batch" "$package" >>"$RAM/applied"
  done
  cat "$RAM/offer" >>"$RAM/applied"
  run_batch "$RAM/batch" || return
  for section in $(show_copy wireless | open_networks); do
    if ! echo "$open_before" | grep -qxF "$section"; then
      echo "It would have started the open network $section. Give it a password or disable it on the device."
      return 1
    fi
  done
}

changed_packages() {
  local file package
  for file in "$RAM/stage/$COPY"*; do
    package=${file##*/"$COPY"}
    [ ! -f "$file" ] || cmp -s "$file" "$CONFIG/$package" || echo "$package"
  done
}

install_staged() {
  local package
  for package in $(changed_packages); do
    REPLACED="$REPLACED $package"
    replace_file "$RAM/stage/$COPY$package" "$CONFIG/$package" || return
  done
}

# The reply's parts, with those in force in the place of each "@keep FEATURE".
print_offer() {
  awk -v applied="$FLASH/applied" '
    /^@/ { inside = /^@(uci|files|lists|downtime|keys)/ }
    inside { print }
    /^@keep / {
      feature = $2
      kept = 0
      while ((getline <applied) > 0) {
        if (/^@/) kept = $2 == feature
        if (kept) print
      }
      close(applied)
    }' "$RAM/reply"
}

# fetch_offered_files TOKEN. Trying for ever would hold back every other feature.
fetch_offered_files() {
  local needed
  needed=$(reply_section files | sums)
  # shellcheck disable=SC2046,SC2086 # Lists of checksums.
  if fetch_files $needed $(reply_section lists | sums); then
    FAILED_DOWNLOADS=0
    move_to_flash $needed && return
    fail_config "$1" "The device's flash is full"
    return 1
  fi
  FAILED_DOWNLOADS=$(((FAILED_DOWNLOADS + 1) % DOWNLOAD_TRIES))
  [ "$FAILED_DOWNLOADS" != 0 ] || fail_config "$1" "The device could not download a file that it needs"
  return 1
}

# try_config TOKEN
try_config() {
  local packages reason
  # The server offers it again once this trial is over, or a download has failed.
  ! on_trial || return 0
  # The same token may come again, and its last failure must not pass for a new one.
  forget_failure
  print_offer >"$RAM/offer"
  section_named uci <"$RAM/offer" >"$RAM/batch"
  packages=$({ undo_commands && cat "$RAM/batch"; } | packages_in)
  # shellcheck disable=SC2086 # A list of plain names.
  [ "$NOW" -ge "$NEXT_REWIRING_AT" ] || ! rewires $packages || return 0
  fetch_offered_files "$1" || return 0
  # strongSwan does not bring a file of its own.
  ! grep -q '^set ipsec\.' "$RAM/batch" || : >>"$CONFIG/ipsec"
  # shellcheck disable=SC2086 # A list of plain names.
  if [ -n "$REPLY_UNKNOWN_PART" ]; then
    fail_config "$1" "This agent cannot apply $REPLY_UNKNOWN_PART"
  elif ! reason=$(stage_config "$1" $packages); then
    fail_config "$1" "$reason"
  elif [ -z "$(changed_packages)" ] && save applied <"$RAM/applied"; then
    ! follow_parts || reload_for_schedule
    note_applied
  elif open_trial && install_staged; then
    log "Trying configuration $1"
    # The firewall may include one of them.
    place_files >>"$RAM/stale-services"
    reason=$(firewall_complaint)
    [ -z "$reason" ] || { roll_back "The firewall refused a rule: $reason" && REPLACED=; }
    reload_services "a deploy"
  elif on_trial; then
    roll_back "The device's flash is full"
  else
    rm -rf "$TRIAL"
    fail_config "$1" "The device's flash is full"
  fi
}
