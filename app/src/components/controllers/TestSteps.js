import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleDashed from 'lucide-react-native/icons/circle-dashed'
import CircleQuestion from 'lucide-react-native/icons/circle-question-mark'
import CircleX from 'lucide-react-native/icons/circle-x'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatAddress, TEST_STEPS } from '#rules/controller-address.js'
import { Icon, Row, Spinner, Text } from 'components/ui'
import { makeStyles, radius } from 'theme'
import { productWords } from './words'

const LOOKS = {
  passed: { icon: CircleCheck, mark: 'successMark', ink: 'muted' },
  failed: { icon: CircleX, mark: 'errorMark', ink: 'error' },
  waiting: { icon: CircleQuestion, mark: 'infoMark', ink: 'info' },
  notRun: { icon: CircleDashed, mark: 'muted', ink: 'muted' }
}

export const allSteps = (state) => TEST_STEPS.map((step) => ({ step, state }))

function resultWords(t, { step, state }, { product, fingerprint }) {
  if (state !== 'passed') return t(`steps.${state}`)
  if (step === 'product') return productWords(t, product)
  if (step === 'certificate' && !fingerprint) return t('steps.publiclyTrusted')
  return t(`steps.passed.${step}`)
}

/** How far the test of an address got. `report` is the server's last answer. */
export function TestSteps({ address, report, isRunning }) {
  const { t } = useTranslation('controllers')
  const styles = useStyles()
  const title = t(isRunning ? 'steps.running' : 'steps.title', {
    address: formatAddress(address)
  })
  return (
    <View style={styles.box}>
      <Row between>
        <Text role="status" variant="strong" style={styles.shrink}>
          {title}
        </Text>
        {isRunning && <Spinner />}
      </Row>
      <View role="list" style={styles.list}>
        {(report?.steps ?? allSteps('notRun')).map((item) => {
          const { icon, mark, ink } = LOOKS[item.state]
          return (
            <Row key={item.step} role="listitem">
              <Icon as={icon} size={16} color={mark} />
              <Text style={styles.fill}>{t(`steps.names.${item.step}`)}</Text>
              {report && (
                <Text variant="small" color={ink}>
                  {resultWords(t, item, report)}
                </Text>
              )}
            </Row>
          )
        })}
      </View>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  box: {
    gap: 8,
    padding: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.inset
  },
  list: { gap: 4 },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 }
}))
