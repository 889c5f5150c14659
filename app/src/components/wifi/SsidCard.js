import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Lock from 'lucide-react-native/icons/lock'
import LockOpen from 'lucide-react-native/icons/lock-open'
import Moon from 'lucide-react-native/icons/moon'
import Pencil from 'lucide-react-native/icons/pencil'
import Send from 'lucide-react-native/icons/send'
import Wifi from 'lucide-react-native/icons/wifi'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useDeploySsid, useRemoveSsid } from 'api'
import { confirmed, CopyButton, joined, RemoveButton } from 'components/common'
import { brandOf } from 'components/controllers/words'
import { stateInWords } from 'components/schedules/stateInWords'
import {
  Badge,
  Button,
  Card,
  Chip,
  ErrorNotice,
  Heading,
  IconButton,
  Notice,
  RingIcon,
  Row,
  Stack,
  Text
} from 'components/ui'
import { useSite } from 'navigation'
import { Deployment } from './Deployment'

const TONES = {
  draft: 'neutral',
  readOnly: 'neutral',
  deploying: 'info',
  deployed: 'success',
  failed: 'error'
}
const CONCEALED = '••••••••••'

function Password({ ssid: { name, password } }) {
  const { t } = useTranslation('wifi')
  const [isShown, setShown] = useState(false)
  return (
    <Row gap={4}>
      <Text
        variant="mono"
        color="heading"
        selectable={isShown}
        style={styles.shrink}
      >
        {isShown ? password : CONCEALED}
      </Text>
      <IconButton
        label={t(isShown ? 'conceal' : 'reveal', { name })}
        icon={isShown ? EyeOff : Eye}
        color="muted"
        onPress={() => setShown(!isShown)}
      />
      <CopyButton text={password} name={t('passwordOf', { name })} />
    </Row>
  )
}

function Actions({ ssid, onEdit }) {
  const { t } = useTranslation('wifi')
  const deploy = useDeploySsid()
  const remove = useRemoveSsid()
  const { id, name, deployState } = ssid
  const named = (label) => ({ label, 'aria-label': `${label} ${name}` })
  return (
    <Stack>
      <ErrorNotice error={deploy.error} />
      <Row wrap>
        {['draft', 'failed'].includes(deployState) && (
          <Button
            edits
            icon={Send}
            {...named(t(deployState === 'failed' ? 'deployAgain' : 'deploy'))}
            busy={deploy.isPending}
            onPress={() => deploy.mutate(id)}
          />
        )}
        <Button
          edits
          variant="outline"
          icon={Pencil}
          {...named(t('common:edit'))}
          onPress={() => {
            deploy.reset()
            onEdit()
          }}
        />
        <View style={styles.fill} />
        <RemoveButton
          label={t('remove.label', { name })}
          remove={() => remove.mutateAsync(id)}
          {...confirmed(t, 'remove', { name })}
        />
      </Row>
    </Stack>
  )
}

function UnroutedVlan({
  ssid: { vlanId, vlanSubnet, deployState, deployment }
}) {
  const { t } = useTranslation('wifi')
  const { capabilities } = useSite()
  // A controller that creates no VLAN refuses one that it does not have.
  if (!capabilities.createsVlans || vlanSubnet || !(vlanId > 1)) return null
  if (deployState !== 'deployed' || deployment.applied < deployment.total)
    return null
  return <Notice tone="warning">{t('vlanUnrouted', { vlanId })}</Notice>
}

/** A controller that keeps its own settings may refuse a network, or keep it to itself. */
function DeployStatus({ ssid }) {
  const { t } = useTranslation('wifi')
  const brand = brandOf(t, useSite().controller)
  const { readOnly, failure } = ssid
  if (readOnly)
    return (
      <Text color="muted">
        {t('managedThere', { reason: readOnly, brand })}
      </Text>
    )
  if (failure) return <Notice tone="error">{failure}</Notice>
  return <Deployment ssid={ssid} />
}

/** With no `onEdit` it is for reading only. */
export function SsidCard({ ssid, onEdit }) {
  const { t } = useTranslation('wifi')
  const { timezone } = useSite()
  const { schedule } = ssid
  const state = ssid.readOnly ? 'readOnly' : ssid.deployState
  const tone = TONES[state]
  return (
    <Card role="group" aria-label={ssid.name} style={styles.card}>
      <Row gap={12}>
        <RingIcon
          icon={schedule?.off ? WifiOff : Wifi}
          tone={schedule?.off ? 'neutral' : tone}
          size={40}
        />
        <Heading style={styles.fill}>{ssid.name}</Heading>
        {schedule?.off && <Badge tone="warning" label={t('schedules:off')} />}
        <View aria-live="polite">
          <Badge tone={tone} label={t(`states.${state}`)} />
        </View>
      </Row>
      <Row wrap gap={6}>
        <Chip
          icon={ssid.security === 'open' ? LockOpen : Lock}
          label={t(`security.${ssid.security}`)}
        />
        {ssid.bands.map((band) => (
          <Chip key={band} label={t('parts:band', { band })} />
        ))}
        {ssid.vlanId && (
          <Chip
            label={joined(t('vlan', { vlanId: ssid.vlanId }), ssid.vlanSubnet)}
          />
        )}
        {ssid.hidden && <Chip icon={EyeOff} label={t('hidden')} />}
        {schedule && (
          <Chip icon={Moon} label={stateInWords(schedule, timezone)} />
        )}
      </Row>
      {ssid.password ? <Password ssid={ssid} /> : null}
      <View style={styles.card}>
        <DeployStatus ssid={ssid} />
      </View>
      <UnroutedVlan ssid={ssid} />
      {onEdit && !ssid.readOnly && <Actions ssid={ssid} onEdit={onEdit} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 }
})
