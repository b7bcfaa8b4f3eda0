import type { Photo } from '@marketplace/contract/api/media';
import type { ReactElement, Ref } from 'react';

export interface SlidesHandle {
  scrollTo(place: { index: number; animated: boolean }): void;
}

export interface SlidesProps {
  photos: Photo[];
  current: number;
  size: { width: number; height: number };
  renderSlide: (photo: Photo, index: number) => ReactElement;
  onMove: () => void;
  onReach: (index: number) => void;
  ref: Ref<SlidesHandle>;
}
