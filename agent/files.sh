# shellcheck shell=dash
# The files and SSH keys of a configuration. A file is its line in the part "files",
# followed by its line in "lists" if it has one. Both are stored gzipped, under their
# checksums: the first always on flash, and a list in RAM unless the flash has room.

FILES=$ROOT/tmp/sitewave-files
# What a list leaves free, for settings and their trials.
FLASH_RESERVE_KB=512
AUTHORIZED_KEYS=$ROOT/etc/dropbear/authorized_keys
KEY_MARK=' #sitewave'

stored_file() {
  local folder
  for folder in "$FLASH" "$RAM"; do
    [ ! -f "$folder/store/$1" ] || { echo "$folder/store/$1" && return; }
  done
  return 1
}

# The checksums in the lines on standard input.
sums() {
  cut -d ' ' -f 2
}

# fetch_files SUM...: fails if one of them could not be had.
fetch_files() {
  local sum
  mkdir -p "$RAM/store" "$FLASH/store"
  for sum; do
    ! stored_file "$sum" >/dev/null || continue
    { print_identity && printf 'file %s\n@end\n' "$sum"; } | gzip >"$RAM/request"
    download /agent/file "$RAM/file" --post-file="$RAM/request"
    [ "$(checksum "$RAM/file")" = "$sum" ] && gzip -f "$RAM/file" || return
    mv "$RAM/file.gz" "$RAM/store/$sum"
  done
}

# move_to_flash SUM...
move_to_flash() {
  local sum
  for sum; do
    [ -f "$FLASH/store/$sum" ] || replace_file "$RAM/store/$sum" "$FLASH/store/$sum" || return
    rm -f "$RAM/store/$sum"
  done
}

flash_has_room_for() {
  local free
  free=$(df -k "$FLASH" | awk 'END { print $(NF - 2) }')
  [ "$free" -ge $(($(du -k "$1" | cut -f 1) + FLASH_RESERVE_KB)) ]
}

# Saves the lists that fit, and notes the others for the server.
save_lists() {
  local name sum
  config_part lists | while read -r name sum _; do
    if ! stored_file "$sum" >/dev/null; then
      echo "missing $name"
    elif [ ! -f "$FLASH/store/$sum" ]; then
      flash_has_room_for "$RAM/store/$sum" && move_to_flash "$sum" || echo "unsaved $name"
    fi
  done | awk '{ names[$1] = names[$1] " " $2 } END { for (state in names) print state names[state] }' >"$RAM/lists"
}

# Writes the files in force from what is stored of them, and prints the services
# whose files changed. A service still starts with an empty one.
place_files() {
  local name service sum pieces placed
  rm -f "$RAM/lacks-files"
  mkdir -p "$RAM/placed"
  config_part files | while read -r name _ service; do
    pieces=
    for sum in $(files_in_force | grep "^$name " | sums); do
      if stored_file "$sum" >/dev/null; then pieces="$pieces$sum,"; else : >"$RAM/lacks-files"; fi
    done
    read_first placed "$RAM/placed/$name"
    [ ! -f "$FILES/$name" ] || [ "$pieces" != "$placed" ] || continue
    [ -d "$FILES" ] || mkdir -m 755 "$FILES"
    # In place, because a jailed service has this very file mounted.
    for sum in $(echo "$pieces" | tr , ' '); do gunzip <"$(stored_file "$sum")"; done >"$FILES/$name"
    chmod 644 "$FILES/$name"
    echo "$pieces" >"$RAM/placed/$name"
    echo "$service"
  done
}

files_in_force() {
  config_part files
  config_part lists
}

refresh_files() {
  local service
  place_files >>"$RAM/stale-services"
  sort -u "$RAM/stale-services" | while read -r service; do
    "$ROOT/etc/init.d/$service" reload </dev/null
  done
  rm "$RAM/stale-services"
  # A trial's lists wait until the old ones have made room.
  on_trial || save_lists
}

fetch_lacking_files() {
  [ -f "$RAM/lacks-files" ] || return 0
  # shellcheck disable=SC2046 # A list of checksums.
  fetch_files $(files_in_force | sums) && refresh_files
}

drop_unused_files() {
  local file words
  words=" $(files_in_force | tr '\n' ' ')"
  for file in "$RAM/store/"* "$FLASH/store/"* "$RAM/placed/"* "$FILES/"*; do
    case $words in *" ${file##*/} "*) ;; *) rm -f "$file" ;; esac
  done
}

write_keys() {
  config_part keys | sed "s/\$/$KEY_MARK/" >"$RAM/keys"
  [ -s "$RAM/keys" ] || grep -qs "$KEY_MARK\$" "$AUTHORIZED_KEYS" || return 0
  { grep -sv "$KEY_MARK\$" "$AUTHORIZED_KEYS"; cat "$RAM/keys"; } >"$RAM/keys.all"
  cmp -s "$RAM/keys.all" "$AUTHORIZED_KEYS" || replace_file "$RAM/keys.all" "$AUTHORIZED_KEYS"
}
