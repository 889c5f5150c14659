# shellcheck shell=dash disable=SC2034
# Reports that wait for the server, gzipped, in RAM. A file is named after its
# last sequence number, and its suffix says how much of it is left:
#   .report   one report
#   .packed   many reports, complete; together they take a fraction of the room
#   .sparse   samples only once a minute and around log lines
#   .bare     samples only at its two ends

BUFFER_KB=${SITEWAVE_BUFFER_KB:-4096}
PACK_SIZE=30
# Gives names one length, so that they sort.
NAME_BASE=1000000000
SEQUENCE=0
ACKNOWLEDGED=0
HAS_REPORTED=

queue_report() {
  local file
  SEQUENCE=$((SEQUENCE + 1))
  file=$RAM/queue/$((NAME_BASE + SEQUENCE)).report
  if take_report "$SEQUENCE" && gzip <"$RAM/report" >"$RAM/report.gz" && mv "$RAM/report.gz" "$file"; then
    read -r LAST_LOG_ID <"$RAM/log-end"
    HAS_REPORTED=1
  else
    forget_facts
  fi
  echo "$SEQUENCE $LAST_LOG_ID" >"$RAM/position"

  set -- "$RAM/queue/"*.report
  [ $# -ge "$PACK_SIZE" ] || return 0
  gunzip -c "$@" | requeue "${file%.*}.packed" "$@"
  while [ "$(du -sk "$RAM/queue" | cut -f 1)" -gt "$BUFFER_KB" ]; do
    thin_oldest packed sparse || thin_oldest sparse bare || drop_oldest || break
  done
}

# requeue NEW OLD...: standard input takes the place of the old files.
requeue() {
  gzip >"$RAM/requeued" && mv "$RAM/requeued" "$1" && shift && rm -f "$@"
}

# thin_oldest FROM TO. Counters are running totals, so a later sample accounts
# for the removed ones, unless a client left in between: that has a log line.
thin_oldest() {
  local level="$2"
  set -- "$RAM/queue/"*".$1"
  [ -f "$1" ] || return
  gunzip -c "$1" | awk -v level="$level" '
    $1 == "@report" { headers[++count] = $0; next }
    /^@/ { isSample = $1 ~ /^@(clients|devices|poe|probe)$/ }
    $1 == "@log" { logged[count] = 1 }
    isSample { samples[count] = samples[count] $0 "\n"; next }
    { others[count] = others[count] $0 "\n" }
    END {
      for (i = 1; i <= count; i++) {
        keep = i == 1 || i == count
        if (level == "sparse" && (i % 6 == 0 || logged[i] || logged[i + 1])) keep = 1
        sub(/ thinned$/, "", headers[i])
        if (keep && samples[i]) printf "%s\n%s%s", headers[i], samples[i], others[i]
        else if (others[i]) printf "%s thinned\n%s", headers[i], others[i]
      }
    }' | requeue "${1%.*}.$level" "$1"
}

# Leaves a note of the loss at the start of the next file.
drop_oldest() {
  set -- "$RAM/queue/"*.bare
  [ $# -ge 2 ] || return
  {
    gunzip -c "$1" | awk '
      $1 == "@report" { last = $1 " " $2 " " $3 " " $4 }
      END { print last " thinned\n@log lost\n{\"log\":[]}" }'
    gunzip -c "$2"
  } | requeue "$2" "$1" && forget_facts
}

# print_oldest_reports END: what fits in one request, which is the oldest pack or
# else every single report, and then that file.
print_oldest_reports() {
  local end="$1"
  set -- "$RAM/queue/"*
  case $1 in
    *.report) cat "$@" "$end" ;;
    *.packed | *.sparse | *.bare) cat "$1" "$end" ;;
    *) cat "$end" ;;
  esac
}

queue_is_empty() {
  set -- "$RAM/queue/"*
  [ ! -f "$1" ]
}

# drop_acknowledged SEQUENCE: fails if that is no news.
drop_acknowledged() {
  local file name
  [ "$1" -gt "$ACKNOWLEDGED" ] || return
  ACKNOWLEDGED=$1
  for file in "$RAM/queue/"*; do
    [ -f "$file" ] || break
    name=${file##*/}
    if [ "${name%.*}" -le $((NAME_BASE + $1)) ]; then
      rm "$file"
    else
      [ "${name#*.}" = report ] || trim_pack "$file" "$1"
      break
    fi
  done
}

# trim_pack FILE SEQUENCE: the server may take only the start of a large pack.
trim_pack() {
  [ "$(gunzip -c "$1" 2>/dev/null | awk '{ print $2; exit }')" -le "$2" ] || return 0
  gunzip -c "$1" | awk -v last="$2" '$1 == "@report" { keep = $2 > last } keep' | requeue "$1"
}
