import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'

import { useVpnTunnels } from 'api'
import {
  AddButton,
  RouterStatus,
  ShowMore,
  useCan,
  useOpenItem
} from 'components/common'
import { Card, Empty, Page, QueryState } from 'components/ui'
import { TunnelDialog } from 'components/vpn/TunnelDialog'
import { TunnelRow } from 'components/vpn/TunnelRow'
import { useSite } from 'navigation'

export default function Vpn() {
  const { t } = useTranslation('vpn')
  const { id } = useSite()
  const mayEdit = useCan('vpn.edit')
  const query = useVpnTunnels(id)
  const editor = useOpenItem('tunnel', query.data?.items)
  const addButton = (label) =>
    mayEdit && <AddButton label={label} onPress={editor.add} />
  return (
    <Page
      title={t('title')}
      description={t('description')}
      actions={addButton(t('add'))}
    >
      <RouterStatus feature="vpn" hidesSuccess />
      <QueryState query={query}>
        {({ items }) => (
          <Card flush title={items.length > 0 ? t('tunnels') : undefined}>
            {items.length === 0 && (
              <Empty
                icon={Lock}
                title={t('empty.title')}
                message={t(mayEdit ? 'empty.message' : 'empty.readOnly')}
                action={addButton(t('empty.action'))}
              />
            )}
            <ShowMore items={items}>
              {(shown) =>
                shown.map((tunnel) => (
                  <TunnelRow
                    key={tunnel.id}
                    tunnel={tunnel}
                    onEdit={mayEdit && (() => editor.edit(tunnel))}
                  />
                ))
              }
            </ShowMore>
          </Card>
        )}
      </QueryState>
      {mayEdit && editor.item && (
        <TunnelDialog
          key={editor.item.id}
          siteId={id}
          tunnel={editor.item}
          onClose={editor.close}
        />
      )}
    </Page>
  )
}
