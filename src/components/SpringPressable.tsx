import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import {
  createAnimatedComponent,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSinglePress } from '../hooks/useSinglePress';

const AnimatedPressable = createAnimatedComponent(Pressable);
const SPRING = { damping: 18, stiffness: 420, mass: 0.7 };

export interface SpringPressableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  pressedScale?: number;
  /** For toggles and choices, where every tap counts. Otherwise a double tap acts once. */
  allowsRapidPresses?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A button that shrinks while pressed. Under Reduce Motion, Reanimated skips the spring. */
export function SpringPressable({
  onPress,
  pressedScale = 0.95,
  allowsRapidPresses,
  style,
  ...pressableProps
}: SpringPressableProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const handleSinglePress = useSinglePress(onPress);
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPress={allowsRapidPresses ? () => onPress?.() : handleSinglePress}
      onPressIn={() => scale.set(withSpring(pressedScale, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      style={[style, scaleStyle]}
    />
  );
}
