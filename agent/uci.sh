# shellcheck shell=dash
# Working on copies of the device's configuration.
# $FLASH/applied holds the token in force, then the commands that take it back,
# then the configuration's parts as the server sent them.

CONFIG=$ROOT/etc/config
# uci mixes anyone's uncommitted changes into a package of the same name,
# whatever folder it is in. So the copies have names of their own.
COPY=copy_
ORIGINALS_READ_FROM=none

# on_copy ARGUMENTS: uci, on the copies.
on_copy() {
  uci -c "$RAM/stage" -t "$RAM/stage/changes" "$@"
}

show_copy() {
  on_copy -q -X show "$COPY$1" | sed "s/^$COPY//"
}

# One by one, because a plain "uci commit" fails when there are none.
commit_copies() {
  local file
  for file in "$RAM/stage/$COPY"*; do
    [ ! -f "$file" ] || on_copy commit "${file##*/}" || return
  done
}

# For the files as they are now, which during a trial are the new ones.
print_applied() {
  local file="$FLASH/applied"
  ! on_trial || file=$TRIAL/applied
  [ ! -f "$file" ] || cat "$file"
}

undo_commands() {
  print_applied | awk '/^@/ { exit } NR > 1'
}

config_part() {
  print_applied | section_named "$1"
}

# The packages that the commands on standard input name.
packages_in() {
  awk -F '[ .]' '$2 ~ /^[A-Za-z0-9_-]+$/ && !seen[$2]++ { print $2 }'
}

# Copies the named packages as they would be without Sitewave. A section that
# someone has removed since is no reason to stop, so uci is kept quiet.
stage_originals() {
  local package
  rm -rf "$RAM/stage"
  mkdir -p "$RAM/stage/changes"
  for package; do
    [ ! -f "$CONFIG/$package" ] || cp -p "$CONFIG/$package" "$RAM/stage/$COPY$package" || return
  done
  undo_commands | sed "s/ / $COPY/" | on_copy -q batch
  commit_copies
}

# Writes $RAM/uci, if a file has changed since.
read_original_settings() {
  local package sum sums='' packages='wireless network dhcp firewall ipsec'
  set --
  for package in $packages system; do set -- "$@" "$CONFIG/$package"; done
  md5sum "$@" >"$RAM/sums" 2>/dev/null
  while read -r sum _; do sums=$sums$sum; done <"$RAM/sums"
  [ "$sums" != "$ORIGINALS_READ_FROM" ] || return 0
  # shellcheck disable=SC2086 # A list of plain names.
  stage_originals $packages system || return
  for package in $packages system.ntp; do show_copy "$package"; done |
    awk -F '[.=]' '
      /^(wireless|network|dhcp|firewall|ipsec|system)\./ {
        if (/^[a-z]+\.[A-Za-z0-9_]+=/) print
        else if ($3 ~ /key|pass|secret|psk|username|pin$|kh$|_options$/) next
        else if (/^[a-z]+\.[A-Za-z0-9_]+\.[A-Za-z0-9_]+=.*\047$/) print
      }' >"$RAM/uci"
  ORIGINALS_READ_FROM=$sums
}

# derive_undo BATCH PACKAGE: the commands that would take the batch back out of
# the staged package.
derive_undo() {
  on_copy -n export "$COPY$2" | awk -v package="$2" -v batch="$1" '
    $1 == "config" { section = $3; gsub(/\047/, "", section) }
    $1 == "option" || $1 == "list" {
      path = package "." section "." $2
      value = substr($0, index($0, "\047"))
      if ($1 == "option") original[path] = "set " path "=" value "\n"
      else original[path] = (original[path] ? original[path] : "delete " path "\n") "add_list " path "=" value "\n"
    }
    END {
      while ((getline <batch) > 0) {
        path = $2
        sub(/=.*/, "", path)
        split(path, names, ".")
        if (names[2] ~ /^sitewave_/) path = names[1] "." names[2]
        if (names[1] == package && !seen[path]++) printf "%s", (original[path] ? original[path] : "delete " path "\n")
      }
    }'
}

# Finds the line that uci refuses. Its value may be a password, and is left out.
explain_refusal() {
  local command rest errors
  while read -r command rest; do
    errors=$(printf '%s %s\n' "$command" "$COPY$rest" | on_copy batch 2>&1)
    if [ -n "$errors" ] && [ "$command" != delete ]; then
      echo "Could not set ${rest%%=*} (${errors##*: })"
      return
    fi
  done <"$1"
}

# Runs the batch on the copies, or prints why not. "uci batch" exits 0 whatever
# happens, and complains of deleting what is not there.
run_batch() {
  local refused
  refused=$(grep -vE '^((set|add_list|delete) [^.=]+\.[^.=]+\.|set [^.=]+\.sitewave_)' "$1" | head -n 1)
  if [ -n "$refused" ]; then
    echo "Not allowed: ${refused%%=*}"
  elif [ -n "$(sed "s/ / $COPY/" "$1" | on_copy batch 2>&1 | sed '/Entry not found/d')" ]; then
    explain_refusal "$1"
  else
    commit_copies 2>&1
    return
  fi
  return 1
}

# From "uci show wireless", one line per access point that is switched on:
# section, interface name or "-", radio, encryption.
enabled_networks() {
  awk -F '[.=]' '
    $3 == "wifi-iface" { sections[++count] = $2 }
    { value = $4; gsub(/\047/, "", value); option[$2, $3] = value }
    function get(section, name, fallback) { return option[section, name] ? option[section, name] : fallback }
    function isOff(section) { return option[section, "disabled"] ~ /^(1|on|true|yes|enabled)$/ }
    END {
      for (i = 1; i <= count; i++) {
        section = sections[i]
        radio = get(section, "device", "-")
        if (!isOff(section) && !isOff(radio) && get(section, "mode", "ap") == "ap")
          print section, get(section, "ifname", "-"), radio, get(section, "encryption", "none")
      }
    }'
}

# From the same, the sections of the open networks that are not ours.
open_networks() {
  enabled_networks | awk '$1 !~ /^sitewave_/ && $4 ~ /^(none|open|owe)$/ { print $1 }'
}
