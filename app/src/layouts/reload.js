// A phone carries all its code, so a new server gives it nothing to reload.

export const isServedByServer = false
export const isMissingCode = () => false
export function reloadApp() {}
export function reloadOnce() {}
