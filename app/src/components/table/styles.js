import { Platform } from 'react-native'

import { makeStyles, radius } from 'theme'
import { CONTROL_COLUMN, ROW_HEIGHT } from './columns'

// Header and rows both leave room for a scrollbar, so that their columns line up.
const scrollbarRoom = Platform.select({ web: { scrollbarGutter: 'stable' } })

export const useTableStyles = makeStyles((colors) => ({
  shrink: { flexShrink: 1 },
  whole: { flex: 1, gap: 12 },
  frame: {
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card
  },
  cards: { flexGrow: 0 },
  rows: { flexGrow: 0, ...scrollbarRoom },
  header: {
    flexDirection: 'row',
    height: 40,
    paddingHorizontal: 4,
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderColor: colors.border,
    ...scrollbarRoom
  },
  columnTitle: { fontWeight: '600' },
  sorter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    height: 30,
    marginHorizontal: -6,
    paddingHorizontal: 6,
    borderRadius: radius.control
  },
  row: {
    flexDirection: 'row',
    height: ROW_HEIGHT,
    paddingHorizontal: 4,
    borderColor: colors.border
  },
  divided: { borderTopWidth: 1 },
  cell: { justifyContent: 'center', paddingHorizontal: 10, overflow: 'hidden' },
  control: {
    width: CONTROL_COLUMN,
    alignItems: 'center',
    justifyContent: 'center'
  },
  opener: { flex: 1, justifyContent: 'center' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderColor: colors.border
  },
  cardBody: { flex: 1, padding: 12 },
  besideMenu: { paddingRight: 0 }
}))
