export const LOGO_SIZES = [96, 192, 512] as const;
export const logoPath = (size: (typeof LOGO_SIZES)[number]): string => `/brand/${size}.png`;
