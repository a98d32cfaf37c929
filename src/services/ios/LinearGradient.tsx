import { LinearGradient as GradientView } from 'react-native-linear-gradient';
import type { LinearGradientProps } from '../nativeViews';

export function LinearGradient({ colors, locations, style }: LinearGradientProps) {
  return <GradientView colors={colors} locations={locations} style={style} pointerEvents="none" />;
}
