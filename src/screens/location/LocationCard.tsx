import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectPermission } from '../../store/location/locationSlice';
import { requestFix } from '../../store/location/locationThunks';
import { selectIsAppInUse } from '../../store/routing/previewSelectors';
import { NoFixCard } from './NoFixCard';
import { PermissionCard } from './PermissionCard';
import { PositionCard } from './PositionCard';
import { selectPositionSummary } from './selectPositionSummary';
import { useFixAddress } from './useFixAddress';

function CardContent({ isVisible }: { isVisible: boolean }) {
  const permission = useAppSelector(selectPermission) ?? 'undetermined';
  const summary = useAppSelector(selectPositionSummary);
  if (permission !== 'granted') {
    return <PermissionCard permission={permission} />;
  }
  return summary ? <PositionCard summary={summary} isVisible={isVisible} /> : <NoFixCard />;
}

export function LocationCard() {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isAppInUse = useAppSelector(selectIsAppInUse);
  const isVisible = isFocused && isAppInUse;
  useFixAddress(isVisible);

  useEffect(() => {
    if (isVisible) {
      void dispatch(requestFix({ mayPrompt: false, mode: 'uncached' }));
    }
  }, [dispatch, isVisible]);

  return (
    <View testID="location-card" style={styles.container}>
      <CardContent isVisible={isVisible} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: 18 },
});
