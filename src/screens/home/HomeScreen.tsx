import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { GRID_COLUMN_COUNT } from '../../components/GridTile';
import { Screen } from '../../components/Screen';
import { SCREEN_MARGIN } from '../../constants/theme';
import type { Command } from '../../domain/model/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import {
  selectCommandById,
  selectPinnedCommands,
  selectShowLocationCard,
} from '../../store/configuration/selectors';
import { selectRoutePreview } from '../../store/routing/previewSelectors';
import type { RootState } from '../../store/types';
import { LocationCard } from '../location/LocationCard';
import { HomeClock } from './HomeClock';
import { HomeFooter } from './HomeFooter';
import { PinnedEmptyState } from './PinnedEmptyState';
import { PinnedHeader } from './PinnedHeader';
import { PinnedTile } from './PinnedTile';
import { usePullToRefresh } from './usePullToRefresh';

/** Rows that fill the tallest iPhone below the clock. */
const INITIAL_ROW_COUNT = 6;

function selectTargetColor(state: RootState) {
  const { commandId, locationState } = selectRoutePreview(state);
  return locationState === 'pending' ? undefined : selectCommandById(state, commandId)?.color;
}

function renderTile({ item }: ListRenderItemInfo<Command>) {
  return <PinnedTile command={item} />;
}

function ListHeader() {
  const showLocationCard = useAppSelector(selectShowLocationCard);
  return (
    <>
      <HomeClock />
      {showLocationCard && <LocationCard />}
      <PinnedHeader />
    </>
  );
}

export function HomeScreen() {
  const { colors } = useTheme();
  const pinnedCommands = useAppSelector(selectPinnedCommands);
  const targetColor = useAppSelector(selectTargetColor);
  const refreshControl = usePullToRefresh();
  const listRef = useRef<FlatList<Command>>(null);
  useScrollToTop(listRef);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen tintColor={targetColor ?? colors.accent}>
      <FlatList
        ref={listRef}
        data={pinnedCommands}
        numColumns={GRID_COLUMN_COUNT}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={5}
        renderItem={renderTile}
        ListHeaderComponent={ListHeader}
        ListEmptyComponent={PinnedEmptyState}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: footerHeight + 8,
        }}
      />
      <HomeFooter height={footerHeight} onHeightChange={setFooterHeight} />
    </Screen>
  );
}
