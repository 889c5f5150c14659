import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { DEFAULT_PORT } from '#rules/controller-address.js'
import { validate } from '#rules/validate.js'
import { fieldRefusal, useImportSites, useOfferedSites } from 'api'
import { AccountField } from 'components/common/AccountField'
import { FormDialog } from 'components/form'
import { Button, QueryState, Row, Text, useToast } from 'components/ui'
import { useOwnedAccounts } from 'store'
import { keysToOffer, SiteChoices } from './SiteChoices'
import {
  AddressFields,
  ConfirmationFields,
  CredentialFields,
  Failure,
  FingerprintFields,
  kindAmong
} from './stages'
import { TestSteps } from './TestSteps'

const BLANK = {
  host: '',
  port: DEFAULT_PORT,
  name: '',
  isApproved: false,
  isConfirmed: false,
  kind: 'apiKey',
  pairingCode: '',
  apiKey: '',
  username: '',
  password: '',
  keys: null
}

/** One form serves every stage, so each stage checks its own part of it. */
async function checked(schemaOf, values) {
  const schema = schemaOf(await import('#rules/schemas/controller.js'))
  const { value, fields } = validate(
    schema.prefs({ stripUnknown: true }),
    values
  )
  if (fields) throw fieldRefusal(fields)
  return value
}

export default function ConnectDialog({ connect }) {
  const { t } = useTranslation('controllers')
  const toast = useToast()
  const { purpose, stage, known, address, report, isRunning } = connect.flow
  const offer = useOfferedSites(known?.id, stage === 'sites')
  const importSites = useImportSites()
  const [firstAccount] = useOwnedAccounts()
  const kinds = (report ?? known)?.credentialKinds
  const offered = offer.data ? keysToOffer(offer.data) : []

  const submitters = {
    address: async (values) =>
      connect.test(
        await checked((rules) => rules.controllerSchema, values),
        values.accountId
      ),
    fingerprint({ isApproved }) {
      if (!isApproved)
        throw fieldRefusal({ isApproved: t('fingerprint.required') })
      return connect.answer({ fingerprint: report.fingerprint })
    },
    confirmation({ isConfirmed }) {
      if (!isConfirmed)
        throw fieldRefusal({ isConfirmed: t('different.required') })
      return connect.answer({ confirmDifferent: true })
    },
    async credentials(values) {
      const kind = kindAmong(kinds, values.kind)
      const credentials = await checked(
        (rules) => rules.CREDENTIAL_SCHEMAS[kind],
        values
      )
      return connect.answer({ credentials })
    },
    async sites(values) {
      const keys = values.keys ?? offered
      if (offered.length > 0) {
        await checked((rules) => rules.importSchema, { keys })
        await importSites.mutateAsync({ id: known.id, keys })
        toast.success(t('import.done', { count: keys.length }))
      }
      connect.close()
    }
  }

  function submitLabel() {
    if (stage === 'sites' && offered.length === 0) return t('common:done')
    if (stage !== 'address') return t(`submit.${stage}`)
    return t(report || purpose === 'retry' ? 'retry' : `submit.${purpose}`)
  }

  const hasFailed = report?.steps.some(({ state }) => state === 'failed')
  const showsFailure =
    hasFailed && !isRunning && ['address', 'credentials'].includes(stage)
  const mayGoBack = report && !['address', 'sites'].includes(stage)

  return (
    <FormDialog
      staysOpen
      title={t(`titles.${purpose}`, { name: known?.name })}
      defaults={{ ...BLANK, accountId: firstAccount?.id, ...address }}
      submitLabel={submitLabel()}
      onSubmit={(values) => isRunning || submitters[stage](values)}
      onClose={connect.close}
    >
      {(report || isRunning) && (
        <TestSteps
          address={address}
          report={isRunning ? null : report}
          isRunning={isRunning}
        />
      )}
      {showsFailure && (
        <Failure report={report}>
          {stage === 'address' && report.controller && (
            <Text>
              {t(report.controller.product ? 'kept.known' : 'kept.new')}
            </Text>
          )}
        </Failure>
      )}
      {stage === 'address' && <AddressFields isFirst={!report && !isRunning} />}
      {stage === 'address' && !known && <AccountField />}
      {stage === 'fingerprint' && (
        <FingerprintFields
          key={report.fingerprint}
          report={report}
          known={known}
        />
      )}
      {stage === 'confirmation' && <ConfirmationFields report={report} />}
      {stage === 'credentials' && (
        <CredentialFields product={(report ?? known).product} kinds={kinds} />
      )}
      {stage === 'sites' && (
        <QueryState query={offer}>
          {(sites) => <SiteChoices offer={sites} />}
        </QueryState>
      )}
      {mayGoBack && (
        <Row>
          <Button
            small
            variant="link"
            label={t('changeAddress')}
            onPress={connect.back}
            style={styles.back}
          />
        </Row>
      )}
    </FormDialog>
  )
}

const styles = StyleSheet.create({ back: { paddingHorizontal: 0 } })
