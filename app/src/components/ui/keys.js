// A phone has no keys to listen for; keys.web.js has the browser's.

export const menuKeys = {}

export function useShortcut() {}
