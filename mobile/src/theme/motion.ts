export const PRESS_DURATION_MS = 120;
export const PRESS_SCALE = 0.97;
export const TRANSITION_DURATION_MS = 180;
