import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { loadFixAddress } from '../../store/location/loadFixAddress';
import { selectIsLocating } from '../../store/location/locationSlice';
import type { PositionSummary } from './selectPositionSummary';
import { useRefreshPosition } from './useRefreshPosition';

/** Sits on the card's map, at the top: Apple Maps draws its legal link along the bottom edge. */
export function NextStepButton({
  nextStep,
}: {
  nextStep: NonNullable<PositionSummary['nextStep']>;
}) {
  const dispatch = useAppDispatch();
  const refreshPosition = useRefreshPosition();
  const openSystemSettings = useOpenSystemSettings();
  const isLocating = useAppSelector(selectIsLocating);
  const buttonProps = {
    openSettings: {
      icon: 'cog-outline',
      label: 'Open iPhone Settings',
      onPress: openSystemSettings,
    },
    refresh: {
      icon: 'refresh',
      label: 'Refresh location',
      isBusy: isLocating,
      onPress: () => void refreshPosition(),
    },
    retryAddress: {
      icon: 'refresh',
      label: 'Retry address',
      onPress: () => void dispatch(loadFixAddress()),
    },
  } as const;
  return <IconButton {...buttonProps[nextStep]} color="accentText" style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: 5, right: 5 },
});
