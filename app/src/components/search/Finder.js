import X from 'lucide-react-native/icons/x'
import { useEffect, useId, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, ScrollView, StyleSheet, View } from 'react-native'

import {
  Dot,
  Icon,
  IconButton,
  Link,
  Overlay,
  Row,
  SearchInput,
  Text,
  useSheetStyles
} from 'components/ui'
import { navigate } from 'navigation'
import { radius, useLayout } from 'theme'

const RESULT_HEIGHT = 48
const STEPS = { ArrowDown: 1, ArrowUp: -1 }

function Result({ result, isActive, ...props }) {
  return (
    <Link
      to={result.to}
      params={result.params}
      role="option"
      aria-selected={isActive}
      active={isActive}
      tabIndex={-1}
      style={styles.result}
      {...props}
    >
      <View style={styles.mark}>
        {result.icon ? <Icon as={result.icon} /> : <Dot tone={result.tone} />}
      </View>
      <View style={styles.fill}>
        <Text color="heading" lines={1}>
          {result.label}
        </Text>
        {result.detail ? (
          <Text variant="small" lines={1}>
            {result.detail}
          </Text>
        ) : null}
      </View>
      {result.kind ? <Text variant="small">{result.kind}</Text> : null}
    </Link>
  )
}

/**
 * A field over a list of places: the arrow keys choose, and Enter goes there.
 * A result is `{ key, label, detail, kind, icon or tone, to, params }`. While
 * `isSearching`, Enter waits, so that a quick typist gets what they typed.
 */
export function Finder({
  label,
  placeholder,
  text,
  onChangeText,
  results,
  isSearching,
  note,
  onClose
}) {
  const { t } = useTranslation()
  const { sheet } = useSheetStyles()
  const { isPhone } = useLayout()
  const id = useId()
  const list = useRef(null)
  const [position, setPosition] = useState(0)
  const [isEntered, setEntered] = useState(false)
  const active = Math.min(position, results.length - 1)

  function moveTo(next) {
    setPosition(next)
    list.current?.scrollTo({ y: (next - 3) * RESULT_HEIGHT, animated: false })
  }

  function onKeyPress(event) {
    const step = STEPS[event.nativeEvent.key]
    if (!step || results.length === 0) return
    event.preventDefault()
    moveTo((active + step + results.length) % results.length)
  }

  function type(typed) {
    setEntered(false)
    moveTo(0)
    onChangeText(typed)
  }

  const destination = isEntered && !isSearching && results[active]
  useEffect(() => {
    if (!destination) return
    onClose()
    navigate(destination.to, destination.params)
  }, [destination, onClose])

  return (
    <Overlay
      label={label}
      onClose={onClose}
      style={[styles.layer, !isPhone && styles.lowered]}
    >
      <View style={[sheet, styles.finder]}>
        <Row gap={4} style={styles.top}>
          <SearchInput
            autoFocus
            role="combobox"
            aria-expanded={results.length > 0}
            aria-controls={id}
            aria-activedescendant={active >= 0 ? `${id}-${active}` : undefined}

            label={label}
            placeholder={placeholder}

            value={text}
            onChangeText={type}
            onKeyPress={onKeyPress}
            onSubmitEditing={() => setEntered(true)}
            style={styles.fill}
          />
          <IconButton label={t('close')} icon={X} onPress={onClose} />
        </Row>
        {results.length > 0 && (
          <ScrollView
            ref={list}
            id={id}
            role={Platform.OS === 'web' ? 'listbox' : 'list'}
            aria-label={label}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.results}
          >
            {results.map((result, index) => (
              <Result
                key={result.key}
                id={`${id}-${index}`}
                result={result}
                isActive={index === active}
                onFollow={onClose}
              />
            ))}
          </ScrollView>
        )}
        {note ? (
          <Text role="status" color="muted" style={styles.note}>
            {note}
          </Text>
        ) : null}
      </View>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { alignItems: 'center', padding: 8 },
  lowered: { paddingTop: 72 },
  finder: { width: '100%', maxWidth: 580, maxHeight: 520, flexShrink: 1 },
  top: { padding: 10, paddingRight: 6 },
  results: { padding: 6, paddingTop: 0 },
  result: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: RESULT_HEIGHT,
    paddingHorizontal: 10,
    borderRadius: radius.control
  },
  mark: { width: 20, alignItems: 'center' },
  note: { padding: 16, paddingTop: 8 }
})
