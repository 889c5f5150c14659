/** Phones have no hover, wheel or keys; the browser's twin of this file adds them. */
export function useDesktopInput() {}
