# shellcheck shell=dash disable=SC2016
# The device's /bin/sh: BusyBox ash, with profile.sh read first.

profile='. "$SITEWAVE_ROOT/etc/profile"'
case $1 in
  -n) exec "$BUSYBOX" ash "$@" ;;
  -c) exec "$BUSYBOX" ash -c "$profile; $2" ;;
  *) exec "$BUSYBOX" ash -c "$profile"'; . "$0"' "$@" ;;
esac
