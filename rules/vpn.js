export const DH_GROUPS = [5, 14, 19, 20, 21]
export const DEFAULT_DH_GROUP = 19

/** Offered only for older equipment that knows nothing better. */
export const isWeakGroup = (group) => group === 5
