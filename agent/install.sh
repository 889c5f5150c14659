# shellcheck shell=dash
# Run by the install line as: sh FILE SERVER CODE. The server puts its
# authority's certificate in AUTHORITY_PEM, ahead of this text.

umask 077
work=$(mktemp -d) || exit
trap 'rm -rf "$work" "$0"' EXIT
printf '%s\n' "$AUTHORITY_PEM" >"$work/authority.crt"

# uclient-fetch sends a request's body before it notices a wrong name on the
# certificate. This request has no secret, and finds that out first.
if ! uclient-fetch --ca-certificate="$work/authority.crt" \
  -O "$work/sitewave" "$1/agent/program" 2>"$work/errors"; then
  echo "Could not get the agent from $1: $(tail -n 1 "$work/errors")" >&2
  echo "Nothing was changed, and the site's code was not sent." >&2
  exit 1
fi

sh "$work/sitewave" install "$1" "$2" "$work"
