import Download from 'lucide-react-native/icons/download'
import ListChecks from 'lucide-react-native/icons/list-checks'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import {
  Button,
  IconButton,
  Menu,
  Row,
  SearchInput,
  Select,
  Stack,
  Text
} from 'components/ui'
import { useRunning } from './useRunning'

const SearchBox = ({ label, state, style }) => (
  <SearchInput
    label={label}
    value={state.params.q ?? ''}
    onChangeText={(q) => state.set({ q })}
    style={style}
  />
)

const Filters = ({ filters, state, style }) =>
  filters.map(({ key, label, options }) => (
    <Select
      key={key}
      label={label}
      options={options}
      value={state.params[key] ?? ''}
      onChange={(value) => state.set({ [key]: value })}
      style={style}
    />
  ))

function SortChoice({ columns, state }) {
  const { t } = useTranslation()
  const options = columns
    .filter((column) => column.sort)
    .flatMap(({ sort, title }) => [
      { value: sort, label: t('table.ascending', { title }) },
      { value: `-${sort}`, label: t('table.descending', { title }) }
    ])
  if (options.length === 0) return null
  return (
    <Select
      label={t('table.sort')}
      options={options}
      value={state.params.sort}
      onChange={(sort) => state.set({ sort })}
      style={styles.half}
    />
  )
}

function Total({ total }) {
  const { t } = useTranslation()
  return (
    <Text role="status" variant="small">
      {total == null ? '' : t('table.total', { count: total })}
    </Text>
  )
}

function WideToolbar({ searchLabel, state, filters, total, onExport }) {
  const { t } = useTranslation()
  const { running, run } = useRunning()
  return (
    <Row wrap>
      {searchLabel ? (
        <SearchBox label={searchLabel} state={state} style={styles.search} />
      ) : null}
      <Filters filters={filters} state={state} style={styles.filter} />
      <Row gap={12} style={styles.end}>
        <Total total={total} />
        {onExport && (
          <Button
            edits
            variant="outline"
            icon={Download}
            label={t('table.export')}
            busy={running}
            onPress={() => run(true, onExport)}
          />
        )}
      </Row>
    </Row>
  )
}

/** A phone, or a list beside a pane, has room for the search alone, so filters and sorting fold away. */
function NarrowToolbar({
  searchLabel,
  state,
  filters,
  columns,
  total,
  onExport,
  onStartSelecting
}) {
  const { t } = useTranslation()
  const { run } = useRunning()
  const [isUnfolded, setUnfolded] = useState(
    filters.some(({ key }) => state.params[key])
  )
  return (
    <Stack gap={8}>
      <Row gap={4} style={styles.toEnd}>
        {searchLabel ? (
          <SearchBox label={searchLabel} state={state} style={styles.fill} />
        ) : null}
        <IconButton
          label={t('table.filters')}
          icon={SlidersHorizontal}
          active={isUnfolded}
          aria-expanded={isUnfolded}
          onPress={() => setUnfolded(!isUnfolded)}
        />
        <Menu
          label={t('table.more')}
          items={[
            onStartSelecting && {
              label: t('table.startSelecting'),
              icon: ListChecks,
              onPress: onStartSelecting
            },
            onExport && {
              label: t('table.export'),
              icon: Download,
              edits: true,
              onPress: () => run(true, onExport)
            }
          ]}
        />
      </Row>
      {isUnfolded && (
        <Row wrap>
          <Filters filters={filters} state={state} style={styles.half} />
          <SortChoice columns={columns} state={state} />
        </Row>
      )}
      {(isUnfolded || state.isNarrowed) && <Total total={total} />}
    </Stack>
  )
}

export const Toolbar = ({ isNarrow, ...props }) =>
  isNarrow ? <NarrowToolbar {...props} /> : <WideToolbar {...props} />

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { flexGrow: 1, flexBasis: 200, maxWidth: 320 },
  filter: { maxWidth: 220 },
  half: { flexGrow: 1, flexBasis: '45%' },
  end: { marginLeft: 'auto' },
  toEnd: { justifyContent: 'flex-end' }
})
