import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useCreatePairingCode, useServerLink, useUnlink } from 'api'
import { confirmed, CopyBlock, question, useAction } from 'components/common'
import {
  Button,
  Card,
  Dialog,
  Facts,
  formatAgo,
  formatTime,
  QueryState,
  Row,
  Stack,
  Text
} from 'components/ui'

function PairingDialog({ pairing, onClose }) {
  const { t } = useTranslation('link')
  return (
    <Dialog title={t('pairing.title')} onClose={onClose}>
      <Text role="status">{t('pairing.advice')}</Text>
      {['address', 'fingerprint', 'code'].map((part) => (
        <Stack key={part} gap={4}>
          <Text variant="small">{t(`pairing.${part}`)}</Text>
          <CopyBlock text={pairing[part]} name={t(`pairing.${part}`)} />
        </Stack>
      ))}
      <Text color="muted">{t('pairing.lifetime')}</Text>
      <Button label={t('common:done')} onPress={onClose} />
    </Dialog>
  )
}

function Backend({ backend: { name, since, lastContactAt, sites } }) {
  const { t } = useTranslation('link')
  const names = sites.map((site) => site.name).join(', ')
  return (
    <Facts
      items={[
        { label: t('managedFrom'), value: name },
        { label: t('sites'), value: names || t('noSites') },
        { label: t('since'), value: formatTime(since) },
        { label: t('lastContact'), value: formatAgo(lastContactAt) }
      ]}
    />
  )
}

function UnlinkButton({ backend: { name } }) {
  const { t } = useTranslation('link')
  const act = useAction()
  const unlink = useUnlink()
  function askAndUnlink() {
    act(unlink.mutateAsync, confirmed(t, 'unlink', { name }))
  }
  return (
    <Button
      edits
      small
      variant="outline"
      label={t('unlink.start')}
      onPress={askAndUnlink}
    />
  )
}

/** This server as another one's local controller. */
export function LinkCard() {
  const { t } = useTranslation('link')
  const act = useAction()
  const create = useCreatePairingCode()
  const [pairing, setPairing] = useState(null)
  const pair = (backend) =>
    act(async () => setPairing(await create.mutateAsync()), {
      ask: backend && question(t, 'replace', backend, false)
    })
  return (
    <Card title={t('title')}>
      <QueryState query={useServerLink()}>
        {({ backend }) => (
          <>
            {backend ? (
              <Backend backend={backend} />
            ) : (
              <Text color="muted">{t('help')}</Text>
            )}
            <Row wrap>
              <Button
                edits
                small
                variant="outline"
                label={t('pairing.create')}
                onPress={() => pair(backend)}
              />
              {backend && <UnlinkButton backend={backend} />}
            </Row>
          </>
        )}
      </QueryState>
      {pairing && (
        <PairingDialog pairing={pairing} onClose={() => setPairing(null)} />
      )}
    </Card>
  )
}
