import type { Tint } from '@marketplace/contract/site/palette';

export { PALETTES, type Palette, type Tint } from '@marketplace/contract/site/palette';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger' | 'deal';

/** Text and the ground it sits on, for pills and callouts. */
export const TONES: Record<Tone, { ink: Tint; ground: Tint }> = {
  neutral: { ink: 'muted', ground: 'sunken' },
  info: { ink: 'primary', ground: 'primarySoft' },
  success: { ink: 'success', ground: 'successSoft' },
  warning: { ink: 'warning', ground: 'warningSoft' },
  danger: { ink: 'danger', ground: 'dangerSoft' },
  deal: { ink: 'deal', ground: 'dealSoft' },
};

/** What the server lays a transparent picture on, in either theme. A picture that is still on the phone is shown on the same. */
export const UNDER_PICTURES = { backgroundColor: 'white' } as const;

export const SPACE = { none: 0, xxs: 2, xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export type Space = keyof typeof SPACE;

export const RADIUS = { sm: 4, md: 8, lg: 12, xl: 20, round: 999 } as const;

export const TYPE = {
  display: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;

export const SHADOW = { panel: '0 1px 2px rgba(16, 24, 40, 0.06)', floating: '0 6px 24px rgba(16, 24, 40, 0.22)' } as const;

/** The least height and width of anything that can be pressed. */
export const TOUCH_TARGET = 48;

export const BREAKPOINTS = { cramped: 260, tablet: 600, desktop: 900 } as const;

export const CONTENT_WIDTH = { narrow: 480, medium: 760, wide: 1200 } as const;
export type ContentWidth = keyof typeof CONTENT_WIDTH;
