import ScrollText from 'lucide-react-native/icons/scroll-text'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { api, exportCsv, useAudit } from 'api'
import { AuditDetails } from 'components/audit/AuditDetails'
import { boundsOf } from 'components/audit/period'
import { ASK_PERIOD, useAuditFilters } from 'components/audit/useAuditFilters'
import { actionWords, summaryOf } from 'components/audit/words'
import { joined, TwoLines } from 'components/common'
import { Table, useTableState } from 'components/table'
import {
  Empty,
  formatAgo,
  formatTime,
  Page,
  Stack,
  Text,
  zoneName
} from 'components/ui'
import { Lazy } from 'layouts/Lazy'
import { useSite } from 'navigation'

// It brings a parser for typed dates.
const loadPeriodDialog = () => import('components/audit/PeriodDialog')

const columnsOf = (t, site) =>
  [
    {
      key: 'time',
      sort: 'at',
      descFirst: true,
      width: 130,
      grow: 0,
      render: ({ at }) => (
        <TwoLines top={formatTime(at, site?.timezone)} bottom={formatAgo(at)} />
      )
    },
    {
      key: 'action',
      width: 220,
      grow: 2,
      render: (event) => (
        <TwoLines
          variant="strong"
          top={actionWords(t, event.action)}
          bottom={event.target}
        />
      )
    },
    { key: 'actor', width: 130, render: (event) => event.actorName },
    !site && {
      key: 'site',
      width: 170,
      grow: 2,
      render: (event) => event.siteName
    },
    {
      key: 'changes',
      width: 220,
      grow: 4,
      render: (event) => (
        <Text variant="small" color="text" lines={2}>
          {summaryOf(t, event)}
        </Text>
      )
    }
  ]
    .filter(Boolean)
    .map((column) => ({ ...column, title: t(`columns.${column.key}`) }))

function AuditCard({ event, site }) {
  const { t } = useTranslation('audit')
  const summary = summaryOf(t, event)
  return (
    <Stack gap={2}>
      <Text variant="strong">{actionWords(t, event.action)}</Text>
      <Text lines={1}>{event.target}</Text>
      {summary && (
        <Text variant="small" color="text" lines={2}>
          {summary}
        </Text>
      )}
      <Text variant="small">
        {joined(
          formatTime(event.at, site?.timezone),
          event.actorName,
          !site && event.siteName
        )}
      </Text>
    </Stack>
  )
}

/** One site's trail in its own time, or every site's in the reader's. */
export default function Audit() {
  const { t } = useTranslation('audit')
  const site = useSite()
  const timezone = site?.timezone
  const state = useTableState({
    sort: '-at',
    filters: ['period', 'actorId', 'site', 'action']
  })
  const [opened, open] = useState(null)
  const [isAskingPeriod, setAskingPeriod] = useState(false)

  const { period, site: chosenSite, ...params } = state.params
  const query = {
    ...params,
    ...boundsOf(period, timezone),
    siteId: site?.id ?? chosenSite
  }
  const events = useAudit(query)
  const filters = useAuditFilters({ period, timezone, withSites: !site })
  const set = (changes) =>
    changes.period === ASK_PERIOD ? setAskingPeriod(true) : state.set(changes)

  return (
    <Page
      scroll={false}
      title={t('title')}
      description={t(site ? 'inSiteTime' : 'inYourTime', {
        zone: zoneName(timezone)
      })}
    >
      <Table
        label={t('title')}
        searchLabel={t('search')}
        state={{ ...state, set }}
        query={events}
        filters={filters}
        columns={columnsOf(t, site)}
        card={(event) => <AuditCard event={event} site={site} />}
        rowKey={(event) => event.id}
        onOpen={open}
        onExport={() =>
          exportCsv(site ? `${site.name} audit` : 'audit', api.audit.csv(query))
        }
        empty={
          <Empty
            icon={ScrollText}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
      {opened && (
        <AuditDetails
          event={opened}
          timezone={timezone}
          onClose={() => open(null)}
        />
      )}
      {isAskingPeriod && (
        <Lazy
          fallback={null}
          load={loadPeriodDialog}
          timezone={timezone}
          onChoose={(chosen) => state.set({ period: chosen })}
          onClose={() => setAskingPeriod(false)}
        />
      )}
    </Page>
  )
}
