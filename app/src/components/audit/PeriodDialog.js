import Joi from 'joi'
import { useTranslation } from 'react-i18next'

import { FormDialog, TextField } from 'components/form'
import { endOfTime, parseTime } from 'components/timeline/parseTime'
import { zoneName } from 'components/ui'
import { periodBetween } from './period'

function schemaFor(t, zone) {
  const read = (text) => parseTime(text, zone, Date.now())
  const start = (text, helpers) =>
    read(text)?.at ?? helpers.message(t('period.unreadable'))

  function end(text, helpers) {
    const time = read(text)
    if (!time) return helpers.message(t('period.unreadable'))
    const at = endOfTime(time, zone)
    return at <= helpers.state.ancestors[0].from
      ? helpers.message(t('period.backwards'))
      : at
  }

  return Joi.object({
    from: Joi.string().trim().required().custom(start).label(t('period.from')),
    to: Joi.string().trim().required().custom(end).label(t('period.to'))
  })
}

export default function PeriodDialog({ timezone, onChoose, onClose }) {
  const { t } = useTranslation('audit')
  return (
    <FormDialog
      title={t('period.title')}
      submitLabel={t('period.show')}
      guarded={false}
      schema={async () => schemaFor(t, timezone)}
      defaults={{ from: '', to: 'today' }}
      onSubmit={({ from, to }) => onChoose(periodBetween(from, to))}
      onClose={onClose}
    >
      <TextField
        name="from"
        kind="code"
        label={t('period.from')}
        hint={t('period.hint', { zone: zoneName(timezone) })}
        autoFocus
      />
      <TextField name="to" kind="code" label={t('period.to')} />
    </FormDialog>
  )
}
