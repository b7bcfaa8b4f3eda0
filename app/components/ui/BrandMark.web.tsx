import { logoPath } from '@marketplace/contract/site/brand';

export function BrandMark({ size = 32 }: { size?: number }) {
  const shape = { width: size, height: size, borderRadius: size / 4 };
  return <img src={logoPath(96)} alt="" style={shape} />;
}
