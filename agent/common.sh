# shellcheck shell=dash disable=SC2034

die() {
  echo "$*" >&2
  exit 1
}

log() {
  logger -t sitewave -- "$*"
}

# Every deadline uses uptime, since the clock jumps when NTP first answers.
read_uptime() {
  read -r UPTIME _ <"$ROOT/proc/uptime"
  NOW=${UPTIME%.*}
}

is_number() {
  case $1 in '' | *[!0-9]* | 0?*) return 1 ;; esac
}

is_running() {
  [ -n "$1" ] && kill -0 "$1" 2>/dev/null
}

has_program() {
  [ -x "$ROOT/sbin/$1" ] || [ -x "$ROOT/usr/sbin/$1" ]
}

# call OBJECT METHOD [MESSAGE]: prints nothing if the service is absent or stuck.
call() {
  ubus -t 5 call "$@" 2>/dev/null
}

checksum() {
  sha256sum "$1" | cut -d ' ' -f 1
}

# run_ucode PROGRAM ARGUMENTS
run_ucode() {
  local file="$RAM/ucode/$1.uc"
  shift
  ucode -L "$RAM/ucode/*.uc" -- "$file" "$@"
}

# What runs every 10 s reads files with the shell alone: each new process costs
# a small router several milliseconds.

# read_first VARIABLE FILE: its first line, or nothing.
read_first() {
  if [ -f "$2" ]; then read -r "${1?}" <"$2"; else read -r "${1?}" </dev/null; fi
}

print_file() {
  local line
  [ ! -f "$1" ] || while read -r line; do printf '%s\n' "$line"; done <"$1"
}

# Prints "NAME first-line-of-FILE", or nothing if there is no such line.
field_from() {
  local value
  read_first value "$2"
  [ -z "$value" ] || printf '%s %s\n' "$1" "$value"
}

section_named() {
  awk -v name="@$1" '/^@/ { inside = $1 == name; next } inside && NF'
}

# replace_file FROM TO: after a power cut, TO is either all old or all new.
replace_file() {
  local copy="${2%/*}/.sitewave-new"
  if cp -p "$1" "$copy" && sync && mv "$copy" "$2"; then
    sync
  else
    rm -f "$copy"
    return 1
  fi
}

# Stores standard input as a file of ours, sparing the flash if it is the same.
save() {
  cat >"$RAM/saving" || return
  cmp -s "$RAM/saving" "$FLASH/$1" || replace_file "$RAM/saving" "$FLASH/$1"
}

# wait_for PID SECONDS: ends the process and fails if it takes longer.
wait_for() {
  local left="$2"
  while is_running "$1"; do
    if [ "$left" -le 0 ]; then
      kill -9 "$1"
      return 1
    fi
    sleep 1
    left=$((left - 1))
  done
}

prepare_ram() {
  mkdir -p "$RAM/queue" "$RAM/facts"
  write_ucode
  echo @end | gzip >"$RAM/end.gz"
  forget_facts
  AGENT_CHECKSUM=$(checksum "$0")
  read -r BOOT_ID <"$ROOT/proc/sys/kernel/random/boot_id"
  [ ! -f "$RAM/position" ] || read -r SEQUENCE LAST_LOG_ID <"$RAM/position"
}
