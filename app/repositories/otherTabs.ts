// A phone runs one copy of the app.

export const watchOtherTabs = (_onWrite: (key: string) => void) => () => {};

export const oneTabAtATime = (_name: string, task: () => Promise<void>): Promise<void> => task();
