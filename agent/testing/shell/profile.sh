# shellcheck shell=dash
# The programs that a test device plays in JavaScript. They are functions because
# some BusyBox builds run their own applets, such as ping, ahead of PATH.

# The answer is shell text that prints the output and returns. The last
# background job goes along, so that the device's time can wait for it.
stand_in() {
  local IFS="$SEPARATOR" input=
  case "$1 $*" in 'uci '*batch) input=$(cat) ;; esac
  set -- "$GROUP" $$ "${!:-}" "$input" "$@"
  eval "$(exec "$BUSYBOX" nc 127.0.0.1 "$STAND_IN_PORT" <<END
$*
END
  )"
  # No answer: the test has gone, so its device goes too.
  kill -9 0
}

for name in brctl date df fw4 ip logger nft ping procd reload_config service swanctl sync ubus uci ucode wifi; do
  eval "$name() { stand_in $name \"\$@\"; }"
done

# In a subshell, so that the caller reaps its finished jobs as it waits.
sleep() (
  stand_in sleep "$@"
)

sh() {
  "$SITEWAVE_ROOT/bin/sh" "$@"
}

# Its first line names /bin/sh, which here is not BusyBox.
sitewave() {
  sh "$SITEWAVE_ROOT/usr/sbin/sitewave" "$@"
}
