export type PhotoSource = 'camera' | 'gallery';

/** The addresses of the chosen pictures, none if the person went back, or 'denied' without the permission. */
export type Picked = string[] | 'denied';

/** The longest that a person is taken to stay in the camera. */
export const CAMERA_VISIT_MS = 30 * 60 * 1000;
