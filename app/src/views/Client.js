import { useTranslation } from 'react-i18next'

import { useClient } from 'api'
import {
  ClientBadge,
  ClientNote,
  makerOf
} from 'components/clients/ClientCells'
import { ClientFacts } from 'components/clients/ClientFacts'
import { useClientActions } from 'components/clients/useClientActions'
import { SubjectTimeline } from 'components/timeline'
import { Button, Page, QueryState, Row, Text } from 'components/ui'
import { useParams } from 'navigation'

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
            <Text color="muted">{makerOf(t, client)}</Text>
            <ClientNote client={client} />
          </Row>
        )
      }
      actions={
        client &&
        actionsOf(client).map(({ danger, ...action }, index) => (
          <Button
            key={index}
            small
            variant={danger ? 'danger' : 'outline'}
            {...action}
          />
        ))
      }
    >
      <QueryState query={query}>
        {() => (
          <>
            <ClientFacts client={client} />
            <SubjectTimeline
              subject={{ kind: 'client', siteId, id: client.mac }}
            />
          </>
        )}
      </QueryState>
      {dialog}
    </Page>
  )
}
