/** Moves the tab indicator and the segment thumb. */
export const INDICATOR_SPRING = {damping: 20, stiffness: 220, mass: 1};
