// The new lines of the system log that the server understands. Others may hold anything:
// hostapd logs its whole configuration, passwords included, when it dislikes a line of it.

// For lines that arrive between finding the log's end and reading up to it.
const MARGIN = 50;

const MAC = '[0-9a-f:]{17}';
const UNDERSTOOD = [
  `AP-STA-(CONNECTED|DISCONNECTED|POSSIBLE-PSK-MISMATCH) ${MAC}`,
  `STA ${MAC} IEEE 802[.]11: (associated|authenticated|disassociated|deauthenticated|disconnected)`,
  `STA ${MAC} MLME: MLME-(DEAUTHENTICATE|DISASSOCIATE)[.]indication`,
  `Station ${MAC} not allowed`,
  'AP-DISABLED|interface state [A-Z_]+->DISABLED|DFS-CAC-START '
];

const startsWith = (text, start) => substr(text, 0, length(start)) == start;

// Compiling it costs more than a whole quiet report, so it waits for a line to judge.
let hostapdLine = null;

function isUnderstood(text) {
  if (startsWith(text, 'sitewave: Wi-Fi: ')) return true;
  if (!startsWith(text, 'hostapd')) return false;
  hostapdLine ??= regexp(
    `^hostapd([[][0-9]+])?: ([^ ]+: )?(${join('|', UNDERSTOOD)})`
  );
  return match(text, hostapdLine) != null;
}

/** `{ lines, lost, end }` after the id `lastId`. `read(count)` gives the newest lines. */
return (read, lastId) => {
  const end = read(1)?.[0]?.id ?? lastId;
  // Ids start again when logd does.
  const after = end < lastId ? -1 : lastId;
  if (end == after) return { lines: [], lost: false, end };
  const fresh = filter(
    read(end - after + MARGIN) ?? [],
    (line) => line.id > after && line.id <= end
  );
  return {
    lines: map(
      filter(fresh, (line) => isUnderstood(line.msg)),
      (line) => ({ msg: line.msg, id: line.id, time: line.time })
    ),
    lost: after >= 0 && fresh[0]?.id != after + 1,
    end
  };
};
