import { DateTime } from 'luxon'
import { FormDialog, TextField } from 'components/form'
import { Text } from 'components/ui'
import { t } from './words'

export default function CustomRange({ view, onClose }) {
  const { window, timezone: zone } = view
  const written = (at) =>
    DateTime.fromMillis(at, { zone }).toFormat('yyyy-LL-dd HH:mm:ss')
  return (
    <FormDialog
      title={t('custom.title')}
      schema={() =>
        import('./rangeSchema').then((m) => m.rangeSchema(zone, view.now()))
      }
      defaults={{ from: written(window.from), to: written(window.to) }}
      submitLabel={t('custom.show')}
      onSubmit={({ from, to }) =>
        view.showWindow({ from, to: Math.min(to, view.now()) })
      }
      guarded={false}
      onClose={onClose}
    >
      <Text color="muted">{t('custom.help', { zone })}</Text>
      <TextField name="from" label={t('custom.from')} autoFocus />
      <TextField name="to" label={t('custom.to')} />
    </FormDialog>
  )
}
