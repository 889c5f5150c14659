/** A phone's own modals look after focus. */
export const useOverlayFocus = () => null
