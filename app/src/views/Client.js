import { useTranslation } from 'react-i18next'

import { useClient } from 'api'
import {
  ClientBadge,
  ClientNote,
  makerOf
} from 'components/clients/ClientCells'
import { ClientFacts } from 'components/clients/ClientFacts'
import { WiredBlockNotice } from 'components/clients/WiredBlockNotice'
import { useClientActions } from 'components/clients/useClientActions'
import { SubjectTimeline } from 'components/timeline'
import { Button, Menu, Page, QueryState, Row, Text } from 'components/ui'
import { useParams } from 'navigation'
import { useLayout } from 'theme'

function Actions({ name, actions }) {
  const { t } = useTranslation()
  if (useLayout().isPhone)
    return <Menu label={t('table.actionsFor', { name })} items={actions} />
  // Keyed by place, so that Block keeps the focus as it turns into Unblock.
  return actions.map(({ danger, ...action }, place) => (
    <Button
      key={place}
      small
      variant={danger ? 'danger' : 'outline'}
      {...action}
    />
  ))
}

export default function Client() {
  const { t } = useTranslation('clients')
  const { siteId, mac } = useParams()
  const query = useClient(siteId, mac)
  const { actionsOf, dialog } = useClientActions(siteId)
  const client = query.data

  return (
    <Page
      title={client?.label}
      description={
        client && (
          <Row wrap>
            <ClientBadge client={client} />
            {makerOf(t, client) && (
              <Text color="muted">{makerOf(t, client)}</Text>
            )}
            <ClientNote client={client} />
          </Row>
        )
      }
      actions={
        client && <Actions name={client.label} actions={actionsOf(client)} />
      }
    >
      <QueryState query={query}>
        {() => (
          <>
            <WiredBlockNotice client={client} />
            <ClientFacts client={client} />
            <SubjectTimeline kind="client" siteId={siteId} id={client.mac} />
          </>
        )}
      </QueryState>
      {dialog}
    </Page>
  )
}
