# shellcheck shell=dash
# The files and SSH keys of a configuration. Files are stored gzipped, under
# their checksums: all of them in RAM, and the small ones on flash too.

FILES=$ROOT/tmp/sitewave-files
FLASH_FILE_KB=256
AUTHORIZED_KEYS=$ROOT/etc/dropbear/authorized_keys
KEY_MARK=' #sitewave'

stored_file() {
  local folder
  for folder in "$RAM" "$FLASH"; do
    [ ! -f "$folder/store/$1" ] || { echo "$folder/store/$1" && return; }
  done
  return 1
}

# fetch_files LIST: fails if one of them could not be had.
fetch_files() {
  local sum
  mkdir -p "$RAM/store" "$FLASH/store"
  # shellcheck disable=SC2013 # A list of checksums.
  for sum in $(cut -d ' ' -f 2 "$1"); do
    ! stored_file "$sum" >/dev/null || continue
    { print_identity && printf 'file %s\n@end\n' "$sum"; } | gzip >"$RAM/request"
    download /agent/file "$RAM/file" --post-file="$RAM/request"
    [ "$(checksum "$RAM/file")" = "$sum" ] && gzip -f "$RAM/file" || return
    mv "$RAM/file.gz" "$RAM/store/$sum"
    [ "$(du -k "$RAM/store/$sum" | cut -f 1)" -gt "$FLASH_FILE_KB" ] ||
      replace_file "$RAM/store/$sum" "$FLASH/store/$sum" || :
  done
}

# Writes the files in force, and prints the services whose files changed. One
# that is not stored is left empty, so that its service still starts.
place_files() {
  local name sum service stored
  rm -f "$RAM/lacks-files"
  config_part files | while read -r name sum service; do
    [ -d "$FILES" ] || mkdir -m 755 "$FILES"
    : >>"$FILES/$name" && chmod 644 "$FILES/$name"
    [ "$(checksum "$FILES/$name")" != "$sum" ] || continue
    if stored=$(stored_file "$sum"); then
      # In place, because a jailed service has this very file mounted.
      gunzip <"$stored" >"$FILES/$name" && echo "$service"
    else
      : >"$RAM/lacks-files"
    fi
  done
}

refresh_files() {
  local service
  place_files >>"$RAM/stale-services"
  sort -u "$RAM/stale-services" | while read -r service; do
    "$ROOT/etc/init.d/$service" reload </dev/null
  done
  rm "$RAM/stale-services"
}

fetch_lacking_files() {
  [ -f "$RAM/lacks-files" ] || return 0
  config_part files >"$RAM/wanted"
  fetch_files "$RAM/wanted" && refresh_files
}

drop_unused_files() {
  local file words
  words=" $(config_part files | tr '\n' ' ')"
  for file in "$RAM/store/"* "$FLASH/store/"* "$FILES/"*; do
    case $words in *" ${file##*/} "*) ;; *) rm -f "$file" ;; esac
  done
}

write_keys() {
  config_part keys | sed "s/\$/$KEY_MARK/" >"$RAM/keys"
  [ -s "$RAM/keys" ] || grep -qs "$KEY_MARK\$" "$AUTHORIZED_KEYS" || return 0
  { grep -sv "$KEY_MARK\$" "$AUTHORIZED_KEYS"; cat "$RAM/keys"; } >"$RAM/keys.all"
  cmp -s "$RAM/keys.all" "$AUTHORIZED_KEYS" || replace_file "$RAM/keys.all" "$AUTHORIZED_KEYS"
}
