import { useTranslation } from 'react-i18next'

import { useSchedules } from 'api'
import { ProfileField } from 'components/common/ProfileField'

/** Chooses a form's `scheduleProfileId`. */
export function ScheduleField({ siteId, hint, mixed }) {
  const { t } = useTranslation('schedules')
  const { data, error } = useSchedules(siteId)
  const profiles = data?.items
  return (
    <ProfileField
      name="scheduleProfileId"
      label={t('field.label')}
      none={t('field.none')}
      hint={profiles?.length === 0 ? t('field.noneYet') : hint}
      failed={error && !data}
      {...{ profiles, mixed }}
    />
  )
}
