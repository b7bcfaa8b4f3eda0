/** Lets what a tap has changed so far reach the screen before the slow part starts. */
export const afterNextFrame = (work: () => void): void => void requestAnimationFrame(() => setTimeout(work));
