import { DRAWING_SIZE, type Layers } from '@marketplace/contract/catalogue/pictures';

export function Drawing({ layers }: { layers: Layers }) {
  return (
    <svg width={DRAWING_SIZE} height={DRAWING_SIZE} aria-hidden>
      {layers.map(([fill, path]) => (
        <path key={path} d={path} fill={fill} />
      ))}
    </svg>
  );
}
