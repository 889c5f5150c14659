import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Dialog, Facts, formatTime, Text } from 'components/ui'
import { makeStyles, radius } from 'theme'
import { actionWords, changesOf, fieldWords, valueWords } from './words'

function Line({ role = 'cell', cells, style }) {
  const styles = useStyles()
  return (
    <View role="row" style={[styles.line, style]}>
      {cells.map((text, index) => (
        <View key={index} role={role} style={styles.cell}>
          <Text
            selectable
            variant={role === 'cell' ? 'body' : 'small'}
            color={index === 2 && role === 'cell' ? 'heading' : 'muted'}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  )
}

function Changes({ changes }) {
  const { t } = useTranslation('audit')
  const styles = useStyles()
  const valuesOf = (field, { from, to, secret }) =>
    secret
      ? [t('secret'), t('secret')]
      : [valueWords(t, field, from), valueWords(t, field, to)]
  return (
    <View role="table" aria-label={t('columns.changes')} style={styles.table}>
      <Line role="columnheader" cells={[t('field'), t('before'), t('after')]} />
      {changes.map(([field, change]) => (
        <Line
          key={field}
          cells={[fieldWords(t, field), ...valuesOf(field, change)]}
          style={styles.divided}
        />
      ))}
    </View>
  )
}

export function AuditDetails({ event, timezone, onClose }) {
  const { t } = useTranslation('audit')
  const { changes: _, ...extras } = event.detail
  const changes = changesOf(event)
  return (
    <Dialog title={actionWords(t, event.action)} onClose={onClose}>
      <Facts
        items={[
          { label: t('columns.target'), value: event.target },
          { label: t('columns.actor'), value: event.actorName },
          { label: t('columns.site'), value: event.siteName },
          {
            label: t('columns.time'),
            value: formatTime(event.at, timezone, 'full')
          },
          ...Object.entries(extras).map(([field, value]) => ({
            label: fieldWords(t, field),
            value: valueWords(t, field, value)
          }))
        ]}
      />
      {changes.length > 0 && <Changes changes={changes} />}
    </Dialog>
  )
}

const useStyles = makeStyles((colors) => ({
  table: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control
  },
  line: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8
  },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  cell: { flex: 1 }
}))
