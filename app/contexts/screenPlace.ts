import { createContext } from 'react';
import type { ContentWidth } from '../utils/theme';

/** Whether the surrounding screen is the one in front, and whether it is a tab. */
export const ScreenPlaceContext = createContext({ focused: true, isTab: false });

/** How wide the surrounding frame lets its content grow. */
export const FrameWidthContext = createContext<ContentWidth>('medium');
