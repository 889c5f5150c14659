export { Table } from './Table'
export { useTableState } from './useTableState'
