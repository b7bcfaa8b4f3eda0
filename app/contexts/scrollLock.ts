import { createContext } from 'react';

/** Stops a sheet from scrolling while something in it is dragged. */
export const ScrollLockContext = createContext<(isLocked: boolean) => void>(() => {});
