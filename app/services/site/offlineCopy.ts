/** These do nothing on a phone, which has all of its code. */
export async function keepOfflineCopy(): Promise<void> {}
export async function reloadIfReplaced(): Promise<void> {}
