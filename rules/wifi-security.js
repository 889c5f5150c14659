/** Weakest first. */
export const SECURITY_MODES = ['wpa2', 'wpa2wpa3', 'wpa3']
export const DEFAULT_SECURITY = 'wpa2wpa3'
