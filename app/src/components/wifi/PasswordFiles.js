import Download from 'lucide-react-native/icons/download'
import Upload from 'lucide-react-native/icons/upload'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { api } from 'api'
import { question, useAction, useCan } from 'components/common'
import { Menu } from 'components/ui'
import { pickTextFile, useFileDrop } from 'platform/pickFile'
import { saveFile } from 'platform/saveFile'
import { ImportDialog } from './ImportDialog'

const maxBytes = 1e6

function parse(t, { name, text }) {
  try {
    // Trimming also drops the byte order mark that some editors add.
    return JSON.parse(text.trim())
  } catch {
    // The parser's own message may quote a password.
    throw new Error(t('import.unreadable', { name }))
  }
}

/** The menu that exports and imports a site's Wi-Fi passwords. */
export function PasswordFiles({ site }) {
  const { t } = useTranslation('wifi')
  const act = useAction()
  const mayImport = useCan('wifi.edit')
  const [reviewed, setReviewed] = useState(null)

  async function save() {
    const file = await api.ssids.exportPasswords(site.id)
    await saveFile({
      name: `${site.name} Wi-Fi passwords.json`,
      type: 'application/json',
      text: `${JSON.stringify(file, null, 2)}\n`
    })
  }

  const review = (picking) =>
    act(async () => {
      const picked = await picking
      if (!picked) return
      const file = parse(t, picked)
      const preview = await api.ssids.previewImport(site.id, file)
      setReviewed({ file, preview })
    })
  useFileDrop({ maxBytes, enabled: mayImport && !reviewed }, review)

  return (
    <>
      <Menu
        label={t('passwordFiles')}
        items={[
          {
            label: t('export.action'),
            icon: Download,
            edits: true,
            onPress: () => act(save, { ask: question(t, 'export', {}, false) })
          },
          mayImport && {
            label: t('import.title'),
            icon: Upload,
            edits: true,
            onPress: () => review(pickTextFile({ maxBytes }))
          }
        ]}
      />
      {reviewed && (
        <ImportDialog
          siteId={site.id}
          {...reviewed}
          onClose={() => setReviewed(null)}
        />
      )}
    </>
  )
}
