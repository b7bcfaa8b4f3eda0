import path from 'node:path';
import sharp from 'sharp';
import type { Context } from '../core/context';

/** The owner's logo, or else ours, as a square PNG on white. */
export const drawLogo = ({ settings }: Context, size: number): Promise<Buffer> =>
  sharp(settings.logoFile ?? path.join(settings.webFolder, 'logo.png'), { autoOrient: true })
    .resize(size, size, { fit: 'contain', background: 'white' })
    .flatten({ background: 'white' })
    .png({ palette: true })
    .toBuffer();
