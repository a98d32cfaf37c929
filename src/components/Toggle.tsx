import { Switch } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: ToggleProps) {
  const { colors } = useTheme();
  return (
    <Switch
      // Unlike View, Switch does not translate the aria-* props for iOS.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.track, true: colors.accent }}
      // React Native gives the iOS switch `alignSelf: 'flex-start'`.
      style={{ alignSelf: 'center' }}
    />
  );
}

type ToggleRowProps = Omit<ToggleProps, 'label'> &
  Pick<ListRowProps, 'title' | 'subtitle' | 'subtitleColor' | 'icon'>;

export function ToggleRow({ value, onChange, ...rowProps }: ToggleRowProps) {
  return (
    <ListRow
      {...rowProps}
      accessory={<Toggle label={rowProps.title} value={value} onChange={onChange} />}
    />
  );
}
