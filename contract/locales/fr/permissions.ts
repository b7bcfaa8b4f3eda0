import type { permissions as english } from '../en/permissions';
import type { Translation } from '../types';

export const permissions: Translation<typeof english> = {
  NSCameraUsageDescription: 'L’appareil photo sert à photographier les articles que vous vendez.',
  NSPhotoLibraryUsageDescription: 'Vos photos servent à illustrer vos annonces et votre profil.',
  NSLocationWhenInUseUsageDescription: 'Votre position sert à trouver votre ville. Elle ne quitte pas ce téléphone.',
  NSMotionUsageDescription: 'Le composant qui trouve votre ville peut aussi lire les mouvements. Cette application ne s’en sert jamais.',
};
