import { ActivityIndicator } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { selectHasFixTimedOut, selectIsLocating } from '../../store/location/locationSlice';
import { CardLayout } from './CardLayout';
import { useRefreshPosition } from './useRefreshPosition';

export function NoFixCard() {
  const { colors } = useTheme();
  const refreshPosition = useRefreshPosition();
  const hasTimedOut = useAppSelector(
    (state) => selectHasFixTimedOut(state) && !selectIsLocating(state),
  );

  return hasTimedOut ? (
    <CardLayout
      badges={<Badge label="No signal" tone="warning" icon="alert" />}
      title="Couldn’t find you"
      subtitle="Try near a window or outdoors"
      footnote="Scenes with a place need a signal"
      thumbnail={
        <Button
          label="Retry"
          accessibilityLabel="Retry location"
          isCompact
          onPress={() => void refreshPosition()}
        />
      }
    />
  ) : (
    <CardLayout
      badges={<Badge label="Locating" icon="crosshairs-gps" />}
      title="Finding where you are…"
      titleColor="textSecondary"
      subtitle="This takes a few seconds"
      footnote=""
      thumbnail={<ActivityIndicator aria-hidden color={colors.textSecondary} />}
    />
  );
}
