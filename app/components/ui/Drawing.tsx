import { DRAWING_SIZE, type Layers } from '@marketplace/contract/catalogue/pictures';
import Svg, { Path } from 'react-native-svg';

export function Drawing({ layers }: { layers: Layers }) {
  return (
    <Svg width={DRAWING_SIZE} height={DRAWING_SIZE} accessible={false}>
      {layers.map(([fill, path]) => (
        <Path key={path} d={path} fill={fill} />
      ))}
    </Svg>
  );
}
