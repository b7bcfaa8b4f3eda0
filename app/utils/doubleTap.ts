/** The phone app slides a screen in, where a browser draws it under the finger at once. */
export const ignoreSecondTap = (): void => undefined;

export const watchDoubleTaps = (): (() => void) | undefined => undefined;
