import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { joined } from 'components/common'
import { Row, Text } from 'components/ui'
import { typeOf } from './eventTypes'
import { Glyph } from './Glyph'
import { formatSignal } from './measures'
import { bandName, t, typeName } from './words'

/** Who the event happened to, unless that is the subject on screen. */
export function otherParty(event, subject) {
  const { siteId, mac, apId } = event
  if (mac) {
    if (subject.kind === 'client') return null
    return {
      name: event.clientName ?? mac,
      to: 'Client',
      params: { siteId, mac }
    }
  }
  if (!apId || apId === subject.id) return null
  return {
    name: event.apName,
    to: 'Device',
    params: { siteId, deviceId: apId }
  }
}

function headline(event, subject) {
  const { type, mac, apName: ap, previousApName: previous } = event
  let what = typeName(type)
  if (mac && ap && subject.kind !== 'device') {
    what = t(`atAp.${type}`, { ap, defaultValue: what })
  }
  if (type === 'roam' && ap && previous) {
    what = t(previous === ap ? 'changedRadio' : 'roamedBetween', {
      ap,
      previous
    })
  }
  // The router only noticed what happened to the internet.
  const who = type.startsWith('wan') ? null : otherParty(event, subject)
  return joined(who?.name, what)
}

const particulars = (event) =>
  joined(
    event.type !== 'roam' && event.detail,
    event.ssid,
    bandName(event.band),
    event.rssiDbm != null && formatSignal(event.rssiDbm),
    event.actorName && !event.detail && t('by', { name: event.actorName })
  )

function Cause({ cause, brief }) {
  const evidence = cause.evidence.map((line) => `• ${line}`)
  return (
    <>
      <Text color="heading">
        {cause.likely && (
          <Text variant="strong" color="warning">{`${t('likely')} `}</Text>
        )}
        {cause.text}
      </Text>
      {evidence.length > 0 && (
        <Text variant="small" lines={brief ? 1 : undefined}>
          {evidence.join(brief ? '  ' : '\n')}
        </Text>
      )}
    </>
  )
}

/** What happened, when, and why. `brief` keeps it to about three lines. */
export const EventStory = memo(function EventStory({
  event,
  subject,
  time,
  brief
}) {
  const details = !(brief && event.cause) && particulars(event)
  return (
    <View style={styles.story}>
      <View style={styles.glyph}>
        <Glyph type={typeOf(event)} />
      </View>
      <View style={styles.words}>
        <Row between style={styles.top}>
          <Text variant="strong" style={styles.shrink}>
            {headline(event, subject)}
          </Text>
          <Text variant="small" style={styles.time}>
            {time}
          </Text>
        </Row>
        {details ? <Text variant="small">{details}</Text> : null}
        {event.cause && <Cause cause={event.cause} brief={brief} />}
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  story: { flexDirection: 'row', gap: 10 },
  glyph: { paddingTop: 3 },
  words: { flex: 1, gap: 2 },
  top: { alignItems: 'flex-start' },
  time: { lineHeight: 20, flexShrink: 0, fontVariant: ['tabular-nums'] },

  shrink: { flexShrink: 1 }
})
