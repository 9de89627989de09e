/** Registers `listener` and returns the function that removes it. */
export type Subscribe<Payload = void> = (listener: (payload: Payload) => void) => () => void;
