import WifiIcon from 'lucide-react-native/icons/wifi'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useSsids } from 'api'
import {
  AddButton,
  FIRST_CARDS,
  ShowMore,
  useCan,
  useOpenItem
} from 'components/common'
import { Card, Empty, Grid, Page, QueryState } from 'components/ui'
import { PasswordFiles } from 'components/wifi/PasswordFiles'
import { SsidCard } from 'components/wifi/SsidCard'
import { SsidDialog } from 'components/wifi/SsidDialog'
import { useSite } from 'navigation'

const CARD_WIDTH = { least: 340, most: 560 }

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
        {({ items }) =>
          items.length === 0 ? (
            <Card>
              <Empty
                icon={WifiIcon}
                title={t('empty.title')}
                message={t(mayEdit ? 'empty.message' : 'empty.readOnly')}
                action={addButton(t('empty.action'))}
              />
            </Card>
          ) : (
            <ShowMore items={items} first={FIRST_CARDS}>
              {(shown) => (
                <Grid
                  minWidth={CARD_WIDTH.least}
                  style={items.length === 1 && styles.alone}
                >
                  {shown.map((ssid) => (
                    <SsidCard
                      key={ssid.id}
                      ssid={ssid}
                      onEdit={mayEdit && (() => edit(ssid))}
                    />
                  ))}
                </Grid>
              )}
            </ShowMore>
          )
        }
      </QueryState>
      {mayEdit && item && (
        <SsidDialog key={item.id} site={site} ssid={item} onClose={close} />
      )}
    </Page>
  )
}

const styles = StyleSheet.create({ alone: { maxWidth: CARD_WIDTH.most } })
