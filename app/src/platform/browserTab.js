// A phone has no tab to name or to close.
export const nameBrowserTab = () => {}
export const holdBrowserTab = () => () => {}
