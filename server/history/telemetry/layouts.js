import { TIMES } from './format/table.js'
import { KINDS } from './kinds.js'
import { sampleLayout } from './samples.js'
import { summaryLayout } from './summaries.js'
import { RAW } from './tiers.js'

const byKind = (layout) =>
  new Map(Object.values(KINDS).map((kind) => [kind, layout(kind)]))

const SAMPLE_LAYOUTS = byKind(sampleLayout)
const SUMMARY_LAYOUTS = byKind(summaryLayout)

/** A source's receipts are the ends of its batches. */
export const RECEIPT_LAYOUT = [TIMES]

/** The columns of a kind's table in a tier. */
export const layoutOf = (tier, kind) =>
  (tier === RAW ? SAMPLE_LAYOUTS : SUMMARY_LAYOUTS).get(kind)
