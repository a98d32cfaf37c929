import { View } from 'react-native';
import type { LinearGradientProps } from '../../src/services/nativeViews';

export function StandInLinearGradient({ colors, locations, style }: LinearGradientProps) {
  const stops = colors.map((color, index) => {
    const location = locations?.[index];
    return location === undefined ? color : `${color} ${location * 100}%`;
  });
  return (
    <View style={style}>
      <div className="gradient" style={{ backgroundImage: `linear-gradient(${stops.join()})` }} />
    </View>
  );
}
