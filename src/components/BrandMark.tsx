import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme';
import { brandMark } from '../theme/brandMark';

export function BrandMark({ size }: { size: number }) {
  const drawPetals = (path: string, fill: string) =>
    brandMark.petalAngles.map(angle => (
      <Path key={angle} d={path} fill={fill} transform={`rotate(${angle} 50 50)`} />
    ));
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      {drawPetals(brandMark.petalPath, colors.surface)}
      {drawPetals(brandMark.centrePath, colors.gold)}
    </Svg>
  );
}
