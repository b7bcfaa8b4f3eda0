export interface PictureFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** How this device passes pictures on. */
export interface PictureSharing {
  way: 'share' | 'save';
  /** How many pictures one step takes. */
  atOnce: number;
  carriesCaption: boolean;
  /** False if the person closed the share sheet. */
  send(pictures: PictureFile[], caption: string): Promise<boolean>;
}
