/** Every screen is a card with its own header, as a native modal would sit above the lock. */
export const STACK_OPTIONS = { headerShown: false };
