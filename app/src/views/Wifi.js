import WifiIcon from 'lucide-react-native/icons/wifi'
import { useTranslation } from 'react-i18next'

import { useSsids } from 'api'
import { AddButton, CardGrid, useCan, useOpenItem } from 'components/common'
import { Empty, Page, QueryState } from 'components/ui'
import { PasswordFiles } from 'components/wifi/PasswordFiles'
import { SsidCard } from 'components/wifi/SsidCard'
import { SsidDialog } from 'components/wifi/SsidDialog'
import { useSite } from 'navigation'

export default function Wifi() {
  const { t } = useTranslation('wifi')
  const site = useSite()
  const mayEdit = useCan('wifi.edit')
  const mayReadPasswords = useCan('wifi.readPasswords')
  const query = useSsids(site.id)

  const { item, add, edit, close } = useOpenItem('ssid', query.data?.items)
  const addButton = (label) =>
    mayEdit && <AddButton label={label} onPress={add} />

  return (
    <Page
      title={t('title')}
      description={mayEdit && t('description')}
      actions={
        mayReadPasswords && (
          <>
            {addButton(t('add'))}
            <PasswordFiles site={site} />
          </>
        )
      }
    >
      <QueryState query={query}>
        {({ items }) => (
          <CardGrid
            items={items}
            card={(ssid) => (
              <SsidCard
                key={ssid.id}
                ssid={ssid}
                onEdit={mayEdit && (() => edit(ssid))}
              />
            )}
            empty={
              <Empty
                icon={WifiIcon}
                title={t('empty.title')}
                message={t(mayEdit ? 'empty.message' : 'empty.readOnly')}
                action={addButton(t('empty.action'))}
              />
            }
          />
        )}
      </QueryState>
      {mayEdit && item && (
        <SsidDialog key={item.id} site={site} ssid={item} onClose={close} />
      )}
    </Page>
  )
}
