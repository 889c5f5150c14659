import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useAdoptDevice, useDismissKey } from 'api'
import { confirmed, joined, useAction, useCan } from 'components/common'
import { Button, errorText, Notice, Row, Text, useToast } from 'components/ui'
import { iconOfDevice } from './status'

function Dismiss({ device: { id, name } }) {
  const { t } = useTranslation('devices')
  const act = useAction()
  const dismiss = useDismissKey()
  return (
    <Row style={styles.apart}>
      <Button
        edits
        small
        variant="outline"
        label={t('dismiss.action')}
        onPress={() =>
          act(() => dismiss.mutateAsync(id), confirmed(t, 'dismiss', { name }))
        }
      />
    </Row>
  )
}

/** A device that has called and waits for an owner, with what saying yes will do. */
export function WaitingDevice({ device, onAdopted }) {
  const { t } = useTranslation('devices')
  const toast = useToast()
  const mayManage = useCan('devices.manage')
  const adopt = useAdoptDevice()
  const key = device.awaitingApproval ? 'approve' : 'adopt'
  const { name } = device

  // Awaited, since this notice is gone by the time the refreshed list arrives.
  const accept = () =>
    adopt.mutateAsync(device.id).then(
      () => {
        toast.success(t(`${key}.done`, { name }))
        onAdopted?.()
      },
      () => {}
    )

  return (
    <Notice
      tone={device.awaitingApproval ? 'warning' : 'info'}
      icon={iconOfDevice(device)}
      title={t(`${key}.waiting`, { name })}
      action={
        mayManage && (
          <Button
            edits
            small
            label={t(`${key}.confirm`)}
            aria-label={`${t(`${key}.confirm`)} ${name}`}
            busy={adopt.isPending}
            onPress={accept}
          />
        )
      }
    >
      <Text variant="small" color="text">
        {joined(device.serial, device.ip)}
      </Text>
      <Text variant="small" color="text">
        {t(mayManage ? `${key}.message` : 'ownerMustAct')}
      </Text>
      {mayManage && device.awaitingApproval && <Dismiss device={device} />}
      {adopt.error && (
        <Text role="alert" color="error">
          {errorText(adopt.error)}
        </Text>
      )}
    </Notice>
  )
}

const styles = StyleSheet.create({ apart: { marginTop: 6 } })
