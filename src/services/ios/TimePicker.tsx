import { useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from '../../constants/theme';
import type { TimePickerProps } from '../nativeViews';
import { DateTimePicker } from './deferred/dateTimePicker';

// Not the epoch: the native view skips a `date` of 0, because that equals its default.
const REFERENCE_YEAR = 2001;

export function TimePicker({ minuteOfDay, onChange, accessibilityLabel }: TimePickerProps) {
  const { colors } = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <DateTimePicker
      mode="time"
      display="compact"
      // In UTC, neither daylight saving nor the zone that Hermes cached can shift the value.
      timeZoneName="UTC"
      value={new Date(Date.UTC(REFERENCE_YEAR, 0, 1, 0, minuteOfDay))}
      onValueChange={(_event, date) => onChange(date.getUTCHours() * 60 + date.getUTCMinutes())}
      accentColor={colors.accentText}
      accessibilityLabel={accessibilityLabel}
    />
  );
}
