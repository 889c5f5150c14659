import { useEffect } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import {
  BANDS,
  defaultSixGhzChannels,
  sixGhzChannels
} from '#rules/channels.js'
import { DEFAULT_SECURITY, SECURITY_MODES } from '#rules/wifi-security.js'
import { useSaveSsid } from 'api'
import { optionsOf } from 'components/common'
import { brandOf } from 'components/controllers/words'
import {
  ChipsField,
  ChoiceField,
  Field,
  FormDialog,
  SwitchField,
  TextField
} from 'components/form'
import { ScheduleField } from 'components/schedules/ScheduleField'
import { Text, useToast } from 'components/ui'
import { ChannelGrid } from './ChannelGrid'

const schema = () =>
  import('#rules/schemas/ssid.js').then((rules) => rules.ssidSchema)

function Security() {
  const { t } = useTranslation('wifi')
  const { trigger, getFieldState } = useFormContext()
  const [security, bands] = useWatch({ name: ['security', 'bands'] })
  const hasSixGhz = bands.includes('6')

  // The bands decide which modes are allowed, so a clash shows as soon as it is made.
  useEffect(() => {
    if (hasSixGhz || getFieldState('security').invalid) trigger('security')
  }, [hasSixGhz, security, trigger, getFieldState])

  return (
    <ChoiceField
      name="security"
      label={t('form.security')}
      hint={t(`securityHints.${security}`)}
      options={optionsOf(t, 'security', SECURITY_MODES)}
    />
  )
}

function SixGhzChannels({ site: { country, capabilities, controller } }) {
  const { t } = useTranslation('wifi')
  const legal = sixGhzChannels(country)
  if (!useWatch({ name: 'bands' }).includes('6') || legal.length === 0)
    return null
  if (!capabilities.sixGhzChannels)
    return (
      <Text color="muted">
        {t('channels.managedThere', { brand: brandOf(t, controller) })}
      </Text>
    )
  const label = t('channels.label')
  return (
    <Field
      name="sixGhzAllowedChannels"
      label={label}
      hint={t('channels.hint', { country })}
    >
      {(control) => <ChannelGrid label={label} legal={legal} {...control} />}
    </Field>
  )
}

/** Adds a network to `site`, or edits the draft of `ssid`. */
export function SsidDialog({ site, ssid, onClose }) {
  const { t } = useTranslation('wifi')
  const toast = useToast()
  const save = useSaveSsid(site.id)
  const { country, capabilities } = site
  const {
    id,
    name = '',
    password = '',
    security = DEFAULT_SECURITY,
    bands = ['2.4', '5'],
    hidden = false,
    vlanId,
    scheduleProfileId = null,
    sixGhzAllowedChannels = defaultSixGhzChannels(country)
  } = ssid

  async function submit(values) {
    const saved = await save.mutateAsync({ id, ...values })
    if (saved.deployState === 'draft')
      toast.success(t('savedAsDraft', { name: saved.name }))
  }

  return (
    <FormDialog
      title={t(id ? 'edit' : 'add')}
      schema={schema}
      context={{ country }}
      defaults={{
        name,
        password,
        security,
        bands,
        hidden,
        vlanId: vlanId ?? '',
        scheduleProfileId,
        sixGhzAllowedChannels: capabilities.sixGhzChannels
          ? sixGhzAllowedChannels
          : defaultSixGhzChannels(country)
      }}
      revision={ssid.revision}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField name="name" kind="code" label={t('form.name')} autoFocus />
      <TextField
        name="password"
        kind="secret"
        label={t('form.password')}
        hint={t('form.passwordHint')}
      />
      <ChipsField
        name="bands"
        label={t('form.bands')}
        options={BANDS.map((band) => ({
          value: band,
          label: t('parts:band', { band })
        }))}
      />
      <Security />
      <SixGhzChannels site={site} />
      <TextField
        name="vlanId"
        kind="number"
        label={t('form.vlan')}
        hint={
          capabilities.createsVlans
            ? t('form.vlanHint')
            : t('form.existingVlanHint', { brand: brandOf(t, site.controller) })
        }
      />
      <SwitchField
        name="hidden"
        label={t('form.hidden')}
        hint={t('form.hiddenHint')}
      />
      <ScheduleField siteId={site.id} hint={t('schedules:field.ssidHint')} />
    </FormDialog>
  )
}
