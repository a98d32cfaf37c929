import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { toWallClock } from '../../domain/routing/getLocalTime';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { selectDeviceTime } from '../../store/device/deviceSlice';
import { useNextChangeText } from './useNextChangeText';

export function HomeClock() {
  const { nowMs, utcOffsetMinutes, uses24HourClock } = useAppSelector(selectDeviceTime);
  const isCompact = useIsCompactScreen();
  const nextChangeText = useNextChangeText();
  const wallClock = toWallClock(nowMs, utcOffsetMinutes);
  return (
    <View accessible style={styles.clock}>
      <AppText variant="rowTitle" weight="medium" isCentered>
        {wallClock.format('dddd D MMMM')}
      </AppText>
      <AppText
        variant="clock"
        allowFontScaling={false}
        isCentered
        style={isCompact ? styles.compactTime : styles.time}
      >
        {wallClock.format(uses24HourClock ? 'HH:mm' : 'h:mm')}
        {!uses24HourClock && (
          <AppText variant="sheetTitle" weight="semiBold" allowFontScaling={false}>
            {wallClock.format(' A')}
          </AppText>
        )}
      </AppText>
      <AppText variant="secondary" color="textSecondary" isCentered numberOfLines={2}>
        {nextChangeText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { paddingTop: 8 },
  time: { marginTop: -8, marginBottom: -10 },
  compactTime: { fontSize: 60, marginTop: -7, marginBottom: -8 },
});
