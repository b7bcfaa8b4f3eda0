/** Nothing wakes a closed website. */
export function defineBackgroundTask(): void {}
