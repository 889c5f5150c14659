// The reason codes of IEEE 802.11, with which either end says why it disconnects.

const MEANINGS = new Map([
  [1, 'unspecified'],
  [2, 'its authentication is no longer valid'],
  [3, 'leaving'],
  [4, 'it heard nothing from the other end'],
  [5, 'too many clients'],
  [6, 'a frame came before authentication'],
  [7, 'a frame came before association'],
  [8, 'leaving'],
  [12, 'moving to another access point'],
  [14, 'a message failed its integrity check'],
  [15, 'the key handshake timed out'],
  [16, 'the group key handshake timed out'],
  [17, 'the security settings did not match'],
  [23, '802.1X authentication failed'],
  [34, 'too many frames went unacknowledged'],
  [36, 'leaving']
])

/** "reason 3: leaving" */
export const describeReason = (code) =>
  MEANINGS.has(code)
    ? `reason ${code}: ${MEANINGS.get(code)}`
    : `reason ${code}`
