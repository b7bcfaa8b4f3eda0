export type PhotoSource = 'camera' | 'gallery';

/** The addresses of the chosen pictures, none if the person went back, or 'denied' without the permission. */
export type Picked = string[] | 'denied';

export const JPEG_QUALITY = 0.8;
