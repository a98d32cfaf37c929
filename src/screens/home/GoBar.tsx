import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CommandTile, PlaceholderTile } from '../../components/CommandTile';
import { SpringPressable } from '../../components/SpringPressable';
import { LOCATION_UNAVAILABLE_NOTE } from '../../constants/messages';
import { RADII } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { createThemedStyles } from '../../hooks/useTheme';
import { selectScenes } from '../../store/configuration/selectors';
import { joinDetails } from '../../utils/formatText';
import { GoButton } from './GoButton';
import { selectGoBarContent } from './selectGoBarContent';

export function GoBar() {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const hasScenes = useAppSelector((state) => selectScenes(state).length > 0);
  const { title, subtitle, target, canOpen, isLocationUnavailable } =
    useAppSelector(selectGoBarContent);

  return (
    <View style={styles.bar}>
      <SpringPressable
        aria-label={joinDetails(
          title,
          subtitle,
          isLocationUnavailable && LOCATION_UNAVAILABLE_NOTE,
        )}
        accessibilityHint={hasScenes ? 'Explains what Go opens now' : 'Opens Scenes'}
        pressedScale={0.97}
        onPress={() => navigation.navigate(hasScenes ? 'RouteExplanation' : 'ScenesTab')}
        style={styles.summary}
      >
        {typeof target === 'string' ? (
          <PlaceholderTile icon={target} />
        ) : (
          <CommandTile command={target} />
        )}
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </AppText>
          {isLocationUnavailable && (
            <AppText variant="tileLabel" color="warningText" maxFontSizeMultiplier={1.4}>
              {LOCATION_UNAVAILABLE_NOTE}
            </AppText>
          )}
        </View>
      </SpringPressable>
      <GoButton isProminent={canOpen} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 13,
    borderRadius: RADII.dock,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
}));
