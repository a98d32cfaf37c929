import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ThemeColors } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof ThemeColors;
}

/** Decorative: the control that holds it carries the label. */
export function Icon({ name, size = 22, color = 'textSecondary' }: IconProps) {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
