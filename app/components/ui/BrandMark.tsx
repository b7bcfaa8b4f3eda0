import { Image } from 'react-native';

export function BrandMark({ size = 32 }: { size?: number }) {
  const shape = { width: size, height: size, borderRadius: size / 4 };
  return <Image source={require('../../assets/mark.png')} style={shape} />;
}
