import { useTranslation } from 'react-i18next'

import { useController } from 'api'
import { ChangesCard } from 'components/controllers/ChangesCard'
import { ControllerBadge } from 'components/controllers/ControllerCells'
import { OutagesCard } from 'components/controllers/OutagesCard'
import { ProblemNotice } from 'components/controllers/ProblemNotice'
import { SitesCard } from 'components/controllers/SitesCard'
import { StatusCard } from 'components/controllers/StatusCard'
import { UpgradeNotice } from 'components/controllers/UpgradeNotice'
import { useControllerActions } from 'components/controllers/useControllerActions'
import { whereWords } from 'components/controllers/words'
import { AdminsCard } from 'components/ssh/AdminsCard'
import { Button, Grid, Page, QueryState, Row, Stack, Text } from 'components/ui'
import { navigate, useParams } from 'navigation'

export default function Controller() {
  const { t } = useTranslation('controllers')
  const query = useController(useParams().controllerId)
  const { actionsOf, importSites, dialog } = useControllerActions({
    onRemoved: () => navigate('Controllers')
  })
  const controller = query.data
  const actions = controller && actionsOf(controller)

  return (
    <Page
      title={controller?.name}
      description={
        controller && (
          <Row wrap>
            <ControllerBadge controller={controller} />
            <Text color="muted" selectable>
              {whereWords(t, controller)}
            </Text>
          </Row>
        )
      }
      actions={
        actions && (
          <>
            <Button
              variant={controller.status === 'offline' ? 'primary' : 'outline'}
              {...actions.retry}
            />
            <Button variant="outline" {...actions.edit} />
            <Button variant="danger" {...actions.remove} />
          </>
        )
      }
    >
      <QueryState query={query}>
        {() => (
          <>
            {controller.problem && (
              <ProblemNotice controller={controller} actions={actions} />
            )}
            <UpgradeNotice controller={controller} />
            <Grid minWidth={400}>
              <Stack>
                <StatusCard
                  controller={controller}
                  signIn={
                    controller.problem?.kind !== 'credentials' && actions.signIn
                  }
                />
                <SitesCard
                  controller={controller}
                  onImport={() => importSites(controller)}
                />
              </Stack>
              <Stack>
                {controller.allowChanges !== null && (
                  <ChangesCard controller={controller} />
                )}
                <AdminsCard controller={controller} />
                <OutagesCard controller={controller} />
              </Stack>
            </Grid>
          </>
        )}
      </QueryState>
      {dialog}
    </Page>
  )
}
