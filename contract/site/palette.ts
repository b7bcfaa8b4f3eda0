// The colours are in the contract because the app and the server-rendered pages both use them.

const light = {
  /** The page, behind panels. */
  background: '#F4F5F7',
  surface: '#FFFFFF',
  /** Search boxes, skeletons, pressed rows. */
  sunken: '#ECEEF1',
  border: '#E0E3E7',
  /** The edge of a field or a tick box, at 3:1. */
  outline: '#838B95',
  text: '#1B1F24',
  muted: '#59616B',
  primary: '#1565C0',
  onPrimary: '#FFFFFF',
  primarySoft: '#E3F2FD',
  /** Orange marks deals: `deal` as text, `dealFill` behind `onDeal`. */
  deal: '#B23F00',
  dealFill: '#FF9800',
  onDeal: '#241400',
  dealSoft: '#FFF3E0',
  success: '#1E6E34',
  onSuccess: '#FFFFFF',
  successSoft: '#E6F4EA',
  warning: '#7A5600',
  warningSoft: '#FFF4D1',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  dangerSoft: '#FDECEA',
  star: '#D97A00',
  /** Toasts and the offline banner. */
  inverse: '#23282F',
  onInverse: '#FFFFFF',
  inverseAction: '#90CAF9',
  scrim: 'rgba(0, 0, 0, 0.55)',
  /** Over and around photos, the same in both themes. */
  photoBackdrop: '#000000',
  onPhoto: '#FFFFFF',
  transparent: 'transparent',
};

export type Palette = typeof light;
export type Tint = keyof Palette;

const dark: Palette = {
  ...light,
  background: '#121212',
  surface: '#1E1F22',
  sunken: '#2B2D31',
  border: '#34373C',
  outline: '#858C96',
  text: '#F2F3F5',
  muted: '#B0B6BE',
  primary: '#90CAF9',
  onPrimary: '#06213D',
  primarySoft: '#16314D',
  deal: '#FFB74D',
  dealSoft: '#3B2A10',
  success: '#81C784',
  onSuccess: '#08260F',
  successSoft: '#17331D',
  warning: '#FFD54F',
  warningSoft: '#3A3010',
  danger: '#F2A19B',
  onDanger: '#3D0906',
  dangerSoft: '#421B18',
  star: '#FFB74D',
  inverse: '#E8EAED',
  onInverse: '#1B1F24',
  inverseAction: '#0D47A1',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const PALETTES = { light, dark };
