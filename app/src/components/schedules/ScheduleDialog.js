import { useTranslation } from 'react-i18next'

import { scheduleSchema } from '#rules/schemas/schedule.js'
import { useSaveSchedule } from 'api'
import { Field, FormDialog, TextField } from 'components/form'
import { BlocksEditor } from './BlocksEditor'

const schema = async () => scheduleSchema

/** Edits `schedule`, or adds one to `site` if it is empty. */
export function ScheduleDialog({ site, schedule, onClose }) {
  const { t } = useTranslation('schedules')
  const save = useSaveSchedule(site.id)
  const { id, name = '', blocks = [], revision } = schedule
  return (
    <FormDialog
      wide
      title={t(id ? 'edit' : 'add')}
      schema={schema}
      defaults={{ name, blocks }}
      revision={revision}
      onSubmit={(values) => save.mutateAsync({ id, ...values })}
      onClose={onClose}
    >
      <TextField name="name" label={t('form.name')} autoFocus />
      <Field name="blocks" label={t('form.blocks', { zone: site.timezone })}>
        {(control) => <BlocksEditor {...control} />}
      </Field>
    </FormDialog>
  )
}
