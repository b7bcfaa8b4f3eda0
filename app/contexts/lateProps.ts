import { createContext } from 'react';

/** True in an overlay on iOS, whose content gets its props one commit after its owner has rendered. */
export const LatePropsContext = createContext(false);
