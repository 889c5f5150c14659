import Download from 'lucide-react-native/icons/download'
import { useTranslation } from 'react-i18next'

import { useSites } from 'api'
import { ListNote, ListRow } from 'components/common'
import { SiteStatus } from 'components/sites/SiteCells'
import { Button, Card, Link, Row, Text } from 'components/ui'

export function SitesCard({ controller, onImport }) {
  const { t } = useTranslation('controllers')
  const board = useSites().data ?? []
  return (
    <Card
      flush
      title={t('sites.title')}
      actions={
        <Button
          small
          edits
          variant="outline"
          icon={Download}
          label={t('sites.import')}
          disabled={controller.status !== 'online'}
          onPress={onImport}
        />
      }
    >
      {controller.sites.length === 0 && <ListNote>{t('sites.none')}</ListNote>}
      {controller.sites.map(({ id, name }) => {
        const site = board.find((candidate) => candidate.id === id)
        return (
          <Link key={id} to="Dashboard" params={{ siteId: id }}>
            <ListRow>
              <Row between wrap>
                <Text variant="strong">{name}</Text>
                {site && <SiteStatus site={site} />}
              </Row>
            </ListRow>
          </Link>
        )
      })}
    </Card>
  )
}
