import { useTranslation } from 'react-i18next'

import { poeLevel } from '#rules/poe.js'
import { Meter } from 'components/common'
import { Badge, Card, Text } from 'components/ui'

const TONES = { ok: 'success', near: 'warning', over: 'error' }

export const watts = (value) => Number(value.toFixed(1))

export function PoeCard({ usedW, budgetW, style }) {
  const { t } = useTranslation('devices')
  const level = poeLevel(usedW, budgetW)
  const reading = level
    ? t('poe.ofBudget', { used: watts(usedW), budget: watts(budgetW) })
    : t('poe.watts', { watts: watts(usedW) })
  return (
    <Card
      title={t('poe.title')}
      actions={level && <Badge tone={TONES[level]} label={t(`poe.${level}`)} />}
      style={style}
    >
      <Text variant="figure">{reading}</Text>
      {level ? (
        <Meter
          label={t('poe.title')}
          text={reading}
          value={usedW}
          max={budgetW}
          tone={TONES[level]}
        />
      ) : (
        <Text variant="small">{t('poe.noBudget')}</Text>
      )}
    </Card>
  )
}
