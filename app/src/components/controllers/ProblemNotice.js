import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Button, Notice, Row, Text } from 'components/ui'
import { STATUS_TONES } from './words'

/** Each kind of trouble leads with its own way to repair it. */
function repairOf(t, { problem }, { retry, signIn }) {
  if (problem.kind === 'credentials') return signIn
  if (!['certificate', 'identity'].includes(problem.kind)) return null
  return { ...retry, icon: undefined, label: t(`repair.${problem.kind}`) }
}

export function ProblemNotice({ controller, actions }) {
  const { t } = useTranslation('controllers')
  const { problem, status, product } = controller
  const repair = repairOf(t, controller, actions)
  return (
    <Notice tone={STATUS_TONES[status]} title={problem.message}>
      {problem.advice ? <Text>{problem.advice}</Text> : null}
      {status === 'offline' && product ? (
        <Text>{t('retriesItself')}</Text>
      ) : null}
      {repair && (
        <Row style={styles.repair}>
          <Button small {...repair} />
        </Row>
      )}
    </Notice>
  )
}

const styles = StyleSheet.create({ repair: { marginTop: 6 } })
