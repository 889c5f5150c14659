import Download from 'lucide-react-native/icons/download'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAllowChanges, useControllerOutages, useSites } from 'api'
import {
  ListNote,
  ListRow,
  question,
  TwoLines,
  useAction
} from 'components/common'
import { SiteHealth } from 'components/sites/SiteCells'
import {
  Badge,
  Button,
  Card,
  Facts,
  formatAgo,
  formatDuration,
  Link,
  NOTHING,
  QueryState,
  Row,
  Switch,
  Text
} from 'components/ui'
import { useOnline } from 'store'
import { Fingerprint } from './Fingerprint'
import { productWords, sinceWords, timeWords } from './words'

const SHOWN_OUTAGES = 8

export function StatusCard({ controller, signIn }) {
  const { t } = useTranslation('controllers')
  const { status, since, product, version, lastSyncAt, lagS, fingerprint } =
    controller
  return (
    <Card
      title={t('facts.title')}
      actions={signIn && <Button small variant="outline" {...signIn} />}
    >
      <Facts
        items={[
          { label: t(`status.${status}`), value: sinceWords(t, since) },
          {
            label: t('facts.version'),
            value: version && `${productWords(t, product)} ${version}`
          },
          {
            label: t('facts.lastSync'),
            value: lastSyncAt ? formatAgo(lastSyncAt) : t('never')
          },
          {
            label: t('facts.lag'),
            value: lagS === null ? NOTHING : formatDuration(lagS * 1000)
          },
          product &&
            !fingerprint && {
              label: t('steps.names.certificate'),
              value: t('steps.publiclyTrusted')
            }
        ]}
      />
      {fingerprint && <Fingerprint value={fingerprint} />}
    </Card>
  )
}

export function ChangesCard({ controller: { id, name, allowChanges } }) {
  const { t } = useTranslation('controllers')
  const act = useAction()
  const isOnline = useOnline()
  const allow = useAllowChanges(id)
  return (
    <Card title={t('changes.title')}>
      <Switch
        label={t('changes.label')}
        value={allowChanges}
        disabled={!isOnline}
        onChange={(isOn) =>
          act(() => allow.mutateAsync(isOn), {
            ask: isOn && question(t, 'changes.ask', { name }, false)
          })
        }
      />
      <Text color="muted">
        {t(allowChanges ? 'changes.on' : 'changes.off')}
      </Text>
    </Card>
  )
}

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
                {site && <SiteHealth site={site} />}
              </Row>
            </ListRow>
          </Link>
        )
      })}
    </Card>
  )
}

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
              <View style={styles.note}>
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
  note: { paddingHorizontal: 16, paddingBottom: 16 }
})
