import { createContext, useCallback, useContext, useRef, useState } from 'react'
import { ScrollView, View } from 'react-native'

const MARGIN = 12

const ScrollerContext = createContext(null)

export function Scroller({ contentStyle, children }) {
  const scroller = useRef(null)
  const content = useRef(null)
  const [refs] = useState({ scroller, content })
  return (
    <ScrollView
      ref={scroller}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
    >
      <View ref={content} collapsable={false} style={contentStyle}>
        <ScrollerContext value={refs}>{children}</ScrollerContext>
      </View>
    </ScrollView>
  )
}

/** `reveal(viewRef)` scrolls the enclosing Page until that view is at its top. */
export function useReveal() {
  const page = useContext(ScrollerContext)
  return useCallback(
    (view) =>
      page &&
      view.current?.measureLayout(page.content.current, (_, y) =>
        page.scroller.current?.scrollTo({ y: Math.max(0, y - MARGIN) })
      ),
    [page]
  )
}
