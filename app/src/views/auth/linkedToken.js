/** A phone has no address bar, so its owner pastes the link. */
export const useLinkedToken = () => ''
