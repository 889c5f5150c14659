import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useControllerOutages } from 'api'
import { ListNote, ListRow, TwoLines } from 'components/common'
import {
  Badge,
  Button,
  Card,
  formatDuration,
  QueryState,
  Text
} from 'components/ui'
import { timeWords } from './words'

const SHOWN_OUTAGES = 8

function Outage({ outage: { from, to, kind } }) {
  const { t } = useTranslation('controllers')
  const duration = formatDuration(new Date(to ?? Date.now()) - new Date(from))
  return (
    <ListRow
      after={
        to ? (
          <Text>{duration}</Text>
        ) : (
          <Badge tone="error" label={t('outages.ongoing', { duration })} />
        )
      }
    >
      <TwoLines top={t(`outages.kinds.${kind}`)} bottom={timeWords(from)} />
    </ListRow>
  )
}

export function OutagesCard({ controller }) {
  const { t } = useTranslation('controllers')
  const [limit, setLimit] = useState(SHOWN_OUTAGES)
  return (
    <Card flush title={t('outages.title')}>
      <QueryState query={useControllerOutages(controller.id)}>
        {({ items }) => (
          <>
            {items.length === 0 && <ListNote>{t('outages.none')}</ListNote>}
            {items.slice(0, limit).map((outage, index) => (
              <Outage key={index} outage={outage} />
            ))}
            {items.length > limit && (
              <View style={styles.more}>
                <Button
                  small
                  variant="outline"
                  label={t('outages.older')}
                  onPress={() => setLimit(items.length)}
                />
              </View>
            )}
          </>
        )}
      </QueryState>
    </Card>
  )
}

const styles = StyleSheet.create({
  more: { paddingHorizontal: 16, paddingBottom: 16 }
})
