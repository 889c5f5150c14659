# shellcheck shell=dash
# Stops banned clients at the router, which a ban on Wi-Fi cannot do for those on
# a cable. The table is our own, so it needs no trial and outlasts fw4's reloads.

BLOCK_TABLE='inet sitewave'

# Writes the table to $RAM/block-table, and fails if it is the same as before.
# - All that comes from the internet bears a gateway's MAC, so that is left out.
# - A packet on its way to a client has no MAC yet. A client can claim any
#   address, so each holds only on the interface where it did.
# - The chain is ahead of fw4's, which offloads and accepts open connections before any rule.
write_block_table() {
  { ip -4 route show; ip -6 route show; } >"$RAM/routes"
  awk -v table="$BLOCK_TABLE" -v file="$RAM/block-table" '
    function refuse(what, values) {
      if (values == "") return ""
      what = "    " what " { " values " } "
      return what "meta l4proto tcp reject with tcp reset\n" what "reject\n"
    }
    FILENAME ~ /banned$/ { banned[$1]; next }
    $1 == "default" { for (i = 2; i < NF; i++) if ($i == "via") gateway[$(i + 1), $(i + 3)] }
    $4 != "lladdr" || !($5 in banned) { next }
    ($1, $3) in gateway { delete banned[$5] }
    $1 !~ /^fe80:/ { owner["\"" $3 "\" . " $1] = $5 }
    END {
      for (mac in banned) macs = macs mac ", "
      for (place in owner) if (owner[place] in banned) places[place ~ /:/] = places[place ~ /:/] place ", "
      text = "table " table "\ndelete table " table "\ntable " table " {\n  chain blocks {\n"
      text = text "    type filter hook forward priority filter - 2;\n" refuse("ether saddr", macs)
      text = text refuse("oifname . ip daddr", places[0]) refuse("oifname . ip6 daddr", places[1]) "  }\n}\n"
      while ((getline line <file) > 0) before = before line "\n"
      close(file)
      if (text == before) exit 1
      printf "%s", text >file
    }' "$RAM/banned" "$RAM/routes" "$RAM/neighbours"
}

# Offloaded connections pass no chain. A reload of fw4 makes its flow table
# anew, so that each connection has to pass ours again.
recall_offloaded() {
  ! nft list flowtables | grep -q flowtable || fw4 reload
}

lift_router_blocks() {
  nft delete table "$BLOCK_TABLE" 2>/dev/null
  rm -f "$RAM/block-table" "$RAM/block-failure"
}

# A failure is kept in $RAM/block-failure for the server, and tried again.
block_at_router() {
  local errors
  has_program nft || return 0
  if [ ! -s "$RAM/banned" ]; then
    [ ! -f "$RAM/block-table" ] || lift_router_blocks
    return 0
  fi
  # Stopping or flushing the firewall deletes every table.
  if ! write_block_table && [ ! -f "$RAM/block-failure" ]; then
    ! nft list table "$BLOCK_TABLE" >/dev/null 2>&1 || return 0
  fi
  if errors=$({ nft -f "$RAM/block-table" && recall_offloaded; } 2>&1); then
    rm -f "$RAM/block-failure"
  else
    errors=${errors#*Error: }
    printf '%.200s\n' "${errors:-no reason given}" | head -n 1 >"$RAM/block-failure"
  fi
}
