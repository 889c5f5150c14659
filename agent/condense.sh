# shellcheck shell=dash
# Making a report small, and free of secrets.

# Members and options that never leave the device.
SECRETS='key|pass|secret|psk|username|pin$|kh$|_options$'
# Members that the server does not read. Some change all the time, and would
# make a fact look new in every report.
BULK='^(capabilities|extended_capabilities|signature|airtime|packets|rate|rrm|wnm'
BULK=$BULK'|auth|assoc|preauth|wds|wmm|wps|mfp|mbo|aid|cac_seconds_left|uptime|valid'
BULK=$BULK'|inactive|ipv6-.*|link-.*|neigh[46].*|drop_.*|igmpversion|mldversion'
BULK=$BULK'|collisions|multicast|[rt]x_.*(errors|packets|dropped|compressed))$'

# Puts each JSON section on one line without the unwanted members, and leaves
# out the facts that are the same as last time. ubus prints one member a line.
condense() {
  awk -v unwanted="$SECRETS|$BULK" -v memory="$RAM/facts" '
    function isUnwanted(name) {
      if (!(name in verdicts)) verdicts[name] = name ~ unwanted
      return verdicts[name]
    }
    function addJson(    line, name) {
      match($0, /^[ \t]*/)
      line = substr($0, RLENGTH + 1)
      if (line ~ /^"[^"]*":/) name = substr(line, 2, index(line, "\":") - 2)
      if (name && isUnwanted(name)) {
        if (line ~ /[[{]$/) skipTo = substr($0, 1, length($0) - length(line)) (line ~ /\[$/ ? "]" : "}")
      } else if (line != "") {
        sub(/,$/, "", line)
        json = json (afterValue && line !~ /^[]}]/ ? "," : "") line
        afterValue = line !~ /[[{]$/
      }
    }
    function isNews(    file, line, known) {
      if (kind !~ /^(board|board-json|wireless|interfaces|leases|neighbours|macs|installed|tunnels|uci)$/) return 1
      file = memory "/" kind
      while ((getline line <file) > 0) known = known line "\n"
      close(file)
      if (known == text) return 0
      printf "%s", text >file
      return 1
    }
    function endSection(nextName) {
      if (json != "") text = text json "\n"
      json = skipTo = afterValue = ""
      if (nextName == "bss") return
      if (isNews()) printf "%s", text
      text = ""
      kind = nextName
      isText = kind ~ /^(leases|neighbours|macs|installed|tunnels|uci|probe|log)$/
    }
    /^@/ { endSection(substr($1, 2)); text = text $0 "\n"; next }
    isText { text = text $0 "\n"; next }
    skipTo != "" { if (index($0, skipTo) == 1) skipTo = ""; next }
    { addJson() }
    END { endSection("") }'
}

forget_facts() {
  rm -f "$RAM/facts/"*
}
