import { useTranslation } from 'react-i18next'

import { useSshConsole, useSshKeys } from 'api'
import { CopyBlock, ListCard, ListNote, ListRow } from 'components/common'
import { brandOf } from 'components/controllers/words'
import { Card, Notice, Stack, Text } from 'components/ui'
import { AddKeyDialog } from './AddKeyDialog'
import { KeyRow } from './KeyRow'

function HowToConnect({ host, sshConsole: { port, hostFingerprint, fault } }) {
  const { t } = useTranslation('ssh')
  if (fault)
    return <Notice tone="error">{t(`faults.${fault}`, { port })}</Notice>
  return (
    <Stack gap={8}>
      <CopyBlock text={`ssh -p ${port} ${host}`} name={t('command')} />
      <Text variant="small" selectable>
        {t('hostKey', { hostFingerprint })}
      </Text>
    </Stack>
  )
}

function Keys({ controller, keys }) {
  const { t } = useTranslation('ssh')
  const { data, isError } = useSshConsole(controller, keys)
  const isReachable = controller.status === 'online'
  const sshConsole = isReachable && !isError ? data : null
  const context = isReachable ? undefined : 'offline'
  if (keys.length === 0) return <ListNote>{t('none', { context })}</ListNote>

  return (
    <>
      {!isReachable && <ListNote>{t('offline')}</ListNote>}
      {keys.map((key) => (
        <KeyRow
          key={key.id}
          sshKey={key}
          sshConsole={sshConsole}
          isReachable={isReachable}
        />
      ))}
      {(sshConsole?.hostFingerprint || sshConsole?.fault) && (
        <ListRow>
          <HowToConnect host={controller.host} sshConsole={sshConsole} />
        </ListRow>
      )}
    </>
  )
}

function KeysCard({ controller }) {
  const { t } = useTranslation('ssh')
  return (
    <ListCard
      title={t('title')}
      query={useSshKeys(controller.id)}
      addLabel={t('add.title')}
      addDialog={(close) => (
        <AddKeyDialog controller={controller} onClose={close} />
      )}
    >
      {(keys) => <Keys controller={controller} keys={keys} />}
    </ListCard>
  )
}

export function AdminsCard({ controller }) {
  const { t } = useTranslation('ssh')
  const { capabilities } = controller
  if (capabilities?.sshKeys) return <KeysCard controller={controller} />
  return (
    <Card flush title={t('title')}>
      <ListNote>
        {capabilities
          ? t('takesNoKeys', { brand: brandOf(t, controller) })
          : t('neverConnected')}
      </ListNote>
    </Card>
  )
}
