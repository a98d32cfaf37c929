import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SpringPressable } from '../../components/SpringPressable';
import { RADII } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { createThemedStyles } from '../../hooks/useTheme';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { selectDeviceTime } from '../../store/device/deviceSlice';
import { joinDetails } from '../../utils/formatText';
import { selectLastRouteSummary } from './selectLastRouteSummary';

const TEXT_PROPS = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: 1.4 } as const;

export function LastRoutePill() {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { formatTimeOrDay } = useTimeFormatter();
  const { nowMs } = useAppSelector(selectDeviceTime);
  const summary = useAppSelector(selectLastRouteSummary);
  if (summary === null) {
    return null;
  }
  const { lastRoute, sourceText, outcomeText, locationNote, hasFailed } = summary;
  const time = formatTimeOrDay(lastRoute.at, nowMs);

  return (
    <SpringPressable
      aria-label={`Last result: ${joinDetails(`${sourceText} ${outcomeText}`, time, locationNote)}`}
      hitSlop={6}
      onPress={() => navigation.navigate('LastRoute')}
      style={styles.pill}
    >
      <Icon
        name={hasFailed ? 'alert-circle' : 'check-circle'}
        size={16}
        color={hasFailed ? 'warningText' : 'accentText'}
      />
      <View style={styles.shrinkable}>
        <View style={styles.line}>
          <AppText {...TEXT_PROPS} style={styles.shrinkable}>
            {sourceText}
          </AppText>
          <AppText {...TEXT_PROPS} style={styles.outcome}>
            {outcomeText}
          </AppText>
          <AppText {...TEXT_PROPS} numberOfLines={undefined} style={styles.time}>
            {`· ${time}`}
          </AppText>
        </View>
        {locationNote ? (
          <AppText {...TEXT_PROPS} color="warningText">
            {locationNote}
          </AppText>
        ) : null}
      </View>
      <Icon name="chevron-right" size={16} />
    </SpringPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 12,
    paddingRight: 9,
    paddingVertical: 7,
    borderRadius: RADII.capsule,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  line: { flexDirection: 'row', gap: 3 },
  shrinkable: { flexShrink: 1 },
  // A long scene name is truncated first, so that the outcome stays readable.
  outcome: { flexShrink: 0, maxWidth: 170 },
  time: { flexShrink: 0 },
}));
