/**
 * A timer shorter than this is part of what the screen is doing: an animation, a tap guard, a step of a list.
 * A longer one is a deadline, or midnight, and tests do not wait for it.
 */
export const SHORTEST_DEADLINE_MS = 1000;
