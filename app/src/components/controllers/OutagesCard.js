import { useTranslation } from 'react-i18next'

import { useControllerOutages } from 'api'
import { ListNote, ListRow, ShowMore, TwoLines } from 'components/common'
import { Badge, Card, formatDuration, QueryState, Text } from 'components/ui'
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
  return (
    <Card flush title={t('outages.title')}>
      <QueryState query={useControllerOutages(controller.id)}>
        {({ items }) => (
          <>
            {items.length === 0 && <ListNote>{t('outages.none')}</ListNote>}
            <ShowMore
              items={items}
              first={SHOWN_OUTAGES}
              keyOf={({ from }) => from}
            >
              {(shown) =>
                shown.map((outage, index) => (
                  <Outage key={index} outage={outage} />
                ))
              }
            </ShowMore>
          </>
        )}
      </QueryState>
    </Card>
  )
}
