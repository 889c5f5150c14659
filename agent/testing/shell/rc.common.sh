# shellcheck shell=dash disable=SC1090,SC2317
# Plays /etc/rc.common for a service that procd runs.

script=$1
service=${script##*/}

procd_open_instance() { :; }
procd_close_instance() { :; }
procd_set_param() {
  [ "$1" != command ] || { shift && procd start "$@"; }
}

start() { start_service; }
boot() { start; }
stop() { procd stop; }
restart() { stop && start; }
enable() { ln -sf "../init.d/$service" "$SITEWAVE_ROOT/etc/rc.d/S$START$service"; }
disable() { rm -f "$SITEWAVE_ROOT/etc/rc.d/S"??"$service"; }

. "$script"
"$2"
