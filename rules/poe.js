const NEAR_BUDGET_PERCENT = 90

/** 'ok', 'near' (amber) or 'over' (red). Null when the budget is not known. */
export function poeLevel(usedW, budgetW) {
  if (!budgetW) return null
  if (usedW > budgetW) return 'over'
  return usedW * 100 >= budgetW * NEAR_BUDGET_PERCENT ? 'near' : 'ok'
}
