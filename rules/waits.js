/** How long a write waits for a controller. Enough to block a page of clients one by one. */
export const CONTROLLER_WAIT_MS = 25_000

/** The app waits longer, so that the server's reason reaches the person. */
export const WRITE_WAIT_MS = CONTROLLER_WAIT_MS + 5000
