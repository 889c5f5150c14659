/** React Query follows a browser's network and visibility events by itself. */
export const watchDevice = () => () => {}
