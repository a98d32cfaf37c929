import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { selectShowLocationCard } from '../../store/configuration/selectors';
import { useRefreshPosition } from '../location/useRefreshPosition';

/** The list's `refreshControl`, which refreshes the location card; undefined with the card off. */
export function usePullToRefresh() {
  const { colors } = useTheme();
  const refreshPosition = useRefreshPosition();
  const showLocationCard = useAppSelector(selectShowLocationCard);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshCard() {
    setIsRefreshing(true);
    await refreshPosition();
    setIsRefreshing(false);
  }

  return showLocationCard ? (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.textSecondary}
      onRefresh={() => void refreshCard()}
    />
  ) : undefined;
}
