# shellcheck shell=dash
# Stops banned clients at the router, which a ban on Wi-Fi cannot do for those on
# a cable. The table is our own, so it needs no trial and outlasts fw4's reloads.

CUT_TABLE='inet sitewave'

# without_gateways MACS: all that comes from the internet bears a gateway's MAC.
without_gateways() {
  { ip -4 route show; ip -6 route show; ip neigh show; } | awk -v macs="$1" '
    $1 == "default" { for (i = 2; i < NF; i++) if ($i == "via") gateway[$(i + 1), $(i + 3)] = 1 }
    $4 == "lladdr" && gateway[$1, $3] { gsub($5, "", macs) }
    END { print macs }'
}

# addresses_of MACS: a packet on its way to a client has no MAC yet. A client can
# claim any address, so each holds only on the interface where it did.
addresses_of() {
  ip neigh show | awk -v macs="$1" \
    '$4 == "lladdr" && $1 !~ /^fe80:/ && index(macs, $5) { print "\"" $3 "\" . " $1 }'
}

# print_refusal MATCH: the rules for the values on standard input, if there are any.
print_refusal() {
  local values
  values=$(grep . | sort -u | tr '\n' ,)
  [ -n "$values" ] || return 0
  echo "$1 { $values } meta l4proto tcp reject with tcp reset"
  echo "$1 { $values } reject"
}

# print_cut_table MACS. The chain is ahead of fw4's, which offloads and accepts
# open connections before any rule.
print_cut_table() {
  local macs addresses
  macs=$(without_gateways "$1")
  addresses=$(addresses_of "$macs")
  cat <<END
table $CUT_TABLE
delete table $CUT_TABLE
table $CUT_TABLE {
  chain cut {
    type filter hook forward priority filter - 2;
    $(echo "$macs" | print_refusal 'ether saddr')
    $(echo "$addresses" | grep -vF : | print_refusal 'oifname . ip daddr')
    $(echo "$addresses" | grep -F : | print_refusal 'oifname . ip6 daddr')
  }
}
END
}

# Offloaded connections pass no chain. A reload of fw4 makes its flow table
# anew, so that each connection has to pass ours again.
recall_offloaded() {
  ! nft list flowtables | grep -q flowtable || fw4 reload
}

lift_cuts() {
  ! has_program nft || nft delete table "$CUT_TABLE" 2>/dev/null
  rm -f "$RAM/cuts" "$RAM/uncut"
}

# enforce_cuts MACS. A failure is kept in $RAM/uncut for the server, and tried again.
enforce_cuts() {
  local errors
  has_program nft || return 0
  if [ -z "$1" ]; then
    [ ! -f "$RAM/cuts" ] || lift_cuts
    return 0
  fi
  print_cut_table "$1" >"$RAM/cuts.new"
  # Stopping or flushing the firewall deletes every table.
  if [ ! -f "$RAM/uncut" ] && cmp -s "$RAM/cuts.new" "$RAM/cuts"; then
    ! nft list table "$CUT_TABLE" >/dev/null 2>&1 || return 0
  fi
  mv "$RAM/cuts.new" "$RAM/cuts"
  if errors=$({ nft -f "$RAM/cuts" && recall_offloaded; } 2>&1); then
    rm -f "$RAM/uncut"
  else
    errors=${errors#*Error: }
    printf '%.200s\n' "${errors:-no reason given}" | head -n 1 >"$RAM/uncut"
  fi
}
