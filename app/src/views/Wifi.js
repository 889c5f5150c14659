import Plus from 'lucide-react-native/icons/plus'
import WifiIcon from 'lucide-react-native/icons/wifi'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useSsids } from 'api'
import { useCan } from 'components/common'
import { Button, Card, Empty, Grid, Page, QueryState } from 'components/ui'
import { PasswordFiles } from 'components/wifi/PasswordFiles'
import { SsidCard } from 'components/wifi/SsidCard'
import { SsidDialog } from 'components/wifi/SsidDialog'
import { useParams, useSetParams, useSite } from 'navigation'

const NEW = 'new'
const CARD_WIDTH = { least: 340, most: 560 }

export default function Wifi() {
  const { t } = useTranslation('wifi')
  const site = useSite()
  const { ssid: openId } = useParams()
  const setParams = useSetParams()
  const mayEdit = useCan('wifi.edit')
  const mayReadPasswords = useCan('wifi.readPasswords')
  const query = useSsids(site.id)

  const open = (ssid) => setParams({ ssid })
  const edited = query.data?.items.find(({ id }) => id === openId)
  const addButton = (label) =>
    mayEdit && (
      <Button edits icon={Plus} label={label} onPress={() => open(NEW)} />
    )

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
            <View style={items.length === 1 && styles.alone}>
              <Grid minWidth={CARD_WIDTH.least}>
                {items.map((ssid) => (
                  <SsidCard
                    key={ssid.id}
                    ssid={ssid}
                    onEdit={mayEdit && (() => open(ssid.id))}
                  />
                ))}
              </Grid>
            </View>
          )
        }
      </QueryState>
      {mayEdit && (edited || openId === NEW) && (
        <SsidDialog
          key={openId}
          site={site}
          ssid={edited}
          onClose={() => open(undefined)}
        />
      )}
    </Page>
  )
}

const styles = StyleSheet.create({ alone: { maxWidth: CARD_WIDTH.most } })
