import Upload from 'lucide-react-native/icons/upload'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { CATEGORIES, MOST_FILE_BYTES } from '#rules/filters.js'
import {
  useAddCategoryList,
  useFilterCategories,
  useRemoveCategoryList
} from 'api'
import {
  optionsOf,
  question,
  RemoveButton,
  TwoLines,
  useCan
} from 'components/common'
import {
  Button,
  Dialog,
  ErrorNotice,
  Notice,
  QueryState,
  Row,
  Select,
  Stack,
  Text
} from 'components/ui'
import { pickTextFile, useFileDrop } from 'platform/pickFile'

const FILE_LIMIT = { maxBytes: MOST_FILE_BYTES }

function AddedList({ list: { id, name, size }, mayEdit }) {
  const { t } = useTranslation('filters')
  const remove = useRemoveCategoryList()
  return (
    <Row between>
      <TwoLines top={name} bottom={t('lists.added', { count: size })} />
      {mayEdit && (
        <RemoveButton
          label={t('lists.remove.label', { name })}
          remove={() => remove.mutateAsync(id)}
          ask={question(t, 'lists.remove', { name })}
        />
      )}
    </Row>
  )
}

function Outcome({ error, list }) {
  const { t } = useTranslation('filters')
  if (error) return <ErrorNotice error={error} />
  const { name, size, unreadCount, unread } = list
  return (
    <Notice role="status" tone={unreadCount ? 'warning' : 'success'}>
      <Text>{t('lists.done', { name, count: size })}</Text>
      {unreadCount > 0 && (
        <Text>{t('lists.unread', { count: unreadCount, ...unread[0] })}</Text>
      )}
    </Notice>
  )
}

function AddList({ siteId }) {
  const { t } = useTranslation('filters')
  const add = useAddCategoryList(siteId)
  const [category, setCategory] = useState(CATEGORIES[0])
  const [outcome, setOutcome] = useState(null)

  async function take(picking) {
    setOutcome(null)
    try {
      const file = await picking
      if (file)
        setOutcome({ list: await add.mutateAsync({ ...file, category }) })
    } catch (error) {
      setOutcome({ error })
    }
  }
  useFileDrop({ ...FILE_LIMIT, enabled: true }, take)

  return (
    <Stack gap={8}>
      {outcome && <Outcome {...outcome} />}
      <Text variant="strong">{t('lists.addTo')}</Text>
      <Row wrap>
        <Select
          label={t('lists.addTo')}
          options={optionsOf(t, 'categories', CATEGORIES)}
          value={category}
          onChange={setCategory}
        />
        <Button
          edits
          icon={Upload}
          label={t('lists.choose')}
          busy={add.isPending}
          onPress={() => take(pickTextFile(FILE_LIMIT))}
        />
      </Row>
      <Text variant="small">{t('lists.hint')}</Text>
    </Stack>
  )
}

/** The size of each category in a site, and the files that owners add to them. */
export function CategoriesDialog({ site, onClose }) {
  const { t } = useTranslation('filters')
  const mayEdit = useCan('filters.editLists')
  const query = useFilterCategories(site.id)
  return (
    <Dialog
      title={t('lists.title', { site: site.name })}
      footer={mayEdit && <AddList siteId={site.id} />}
      onClose={onClose}
    >
      <QueryState query={query}>
        {({ items }) =>
          items.map(({ id, size, lists }) => (
            <Stack key={id} gap={4}>
              <Row between>
                <Text variant="strong">{t(`categories.${id}`)}</Text>
                <Text color="muted">{t('domains', { count: size })}</Text>
              </Row>
              {lists.map((list) => (
                <AddedList key={list.id} list={list} mayEdit={mayEdit} />
              ))}
            </Stack>
          ))
        }
      </QueryState>
    </Dialog>
  )
}
