# shellcheck shell=dash disable=SC1091
# A file, because no function can have this name.

. "$SITEWAVE_ROOT/etc/profile"
stand_in uclient-fetch "$@"
