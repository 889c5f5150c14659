// The fields of each stage of ConnectDialog.
import { useEffect } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { parseAddress } from '#rules/controller-address.js'
import { optionsOf } from 'components/common'
import { ChoiceField, Field, TextField } from 'components/form'
import { Checkbox, Notice, Row, Stack, Text } from 'components/ui'
import { Fingerprint } from './Fingerprint'

export function Failure({ report, children }) {
  return (
    <Notice tone="error" title={report.message}>
      {report.advice ? <Text>{report.advice}</Text> : null}
      {children}
    </Notice>
  )
}

export function AddressFields({ isFirst }) {
  const { t } = useTranslation('controllers')
  const { getValues, setValue } = useFormContext()

  function splitPastedAddress() {
    const address = parseAddress(getValues('host'))
    if (address) setValue('host', address.host)
    if (address?.port != null) setValue('port', address.port)
  }

  return (
    <>
      <Row gap={12} style={styles.top}>
        <View style={styles.fill}>
          <TextField
            name="host"
            kind="url"
            label={t('form.host')}
            hint={t('form.hostHint')}
            autoFocus={isFirst}
            onBlur={splitPastedAddress}
          />
        </View>
        <View style={styles.port}>
          <TextField name="port" kind="number" label={t('form.port')} />
        </View>
      </Row>
      <TextField name="name" label={t('form.name')} />
    </>
  )
}

/** A box to tick, so that a double press approves nothing. It is empty whenever it appears. */
function ConsentField({ name, label }) {
  const { resetField } = useFormContext()
  useEffect(() => resetField(name, { defaultValue: false }), [resetField, name])
  return (
    <Field name={name} label={label} hideLabel>
      {({ value, onChange, ref, noteId }) => (
        <Checkbox
          ref={ref}
          label={label}
          value={value}
          onChange={onChange}
          aria-describedby={noteId}
        />
      )}
    </Field>
  )
}

export function FingerprintFields({ report, known }) {
  const { t } = useTranslation('controllers')
  return (
    <>
      {known?.product ? (
        <Notice tone="warning" title={t('fingerprint.changed')}>
          {t('fingerprint.changedHelp')}
        </Notice>
      ) : null}
      <Stack gap={8}>
        <Text>{t('fingerprint.compare', { context: report.product })}</Text>
        <Fingerprint value={report.fingerprint} />
      </Stack>
      <ConsentField name="isApproved" label={t('fingerprint.consent')} />
    </>
  )
}

export function ConfirmationFields({ report }) {
  const { t } = useTranslation('controllers')
  return (
    <>
      <Notice tone="warning" role="alert" title={report.message}>
        {report.advice}
      </Notice>
      <ConsentField name="isConfirmed" label={t('different.consent')} />
    </>
  )
}

/** The kind that was chosen, if this controller takes it, or else its first. */
export const kindAmong = (kinds, chosen) =>
  kinds.includes(chosen) ? chosen : kinds[0]

export function CredentialFields({ kinds, product }) {
  const { t } = useTranslation('controllers')
  const kind = kindAmong(kinds, useWatch({ name: 'kind' }))
  const labelled = (name) => ({ name, label: t(`credentials.${name}`) })
  const hint = t(`credentials.hints.${kind}`, { context: product })
  return (
    <>
      {kinds.length > 1 && (
        <ChoiceField
          {...labelled('kind')}
          options={optionsOf(t, 'credentials.kinds', kinds)}
        />
      )}
      {kind === 'password' ? (
        <>
          <TextField
            {...labelled('username')}
            kind="code"
            hint={hint}
            autoFocus
          />
          <TextField {...labelled('password')} kind="secret" />
        </>
      ) : (
        <TextField
          key={kind}
          {...labelled(kind)}
          kind={kind === 'apiKey' ? 'secret' : 'code'}
          hint={hint}
          autoFocus
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  port: { width: 92 }
})
