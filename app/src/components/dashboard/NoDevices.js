import Plus from 'lucide-react-native/icons/plus'
import Router from 'lucide-react-native/icons/router'
import { useTranslation } from 'react-i18next'
import { useCan } from 'components/common'
import { brandOf } from 'components/controllers/words'
import { Button, Card, Empty, Row } from 'components/ui'
import { useSite } from 'navigation'

/** A site with nothing to chart yet, and the next step to take. */
export function NoDevices({ siteId, waiting }) {
  const { t } = useTranslation('dashboard')
  const { controller, capabilities } = useSite()
  const mayAdd = useCan('devices.manage')
  const actions = (
    <Row wrap style={{ justifyContent: 'center' }}>
      <Button
        icon={waiting ? undefined : Plus}
        label={t(waiting ? 'empty.review' : 'empty.add')}
        to="Devices"
        params={{ siteId }}
      />
      <Button
        variant="outline"
        label={t('empty.wifi')}
        to="Wifi"
        params={{ siteId }}
      />
    </Row>
  )
  return (
    <Card>
      <Empty
        icon={Router}
        title={
          waiting ? t('empty.waiting', { count: waiting }) : t('empty.title')
        }
        message={t(mayAdd ? 'empty.message' : 'empty.messageViewer', {
          context: capabilities.installLine ? undefined : 'discovered',
          brand: brandOf(t, controller)
        })}
        action={mayAdd && actions}
      />
    </Card>
  )
}
