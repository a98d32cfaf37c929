import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { TabHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { LIST_WINDOW_PROPS, useContentStyle } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import type { Scene } from '../../domain/model/types';
import { SceneRow } from './SceneRow';
import { ScenesEmptyState } from './ScenesEmptyState';
import { TodayCard } from './timeline/TodayCard';
import { useListedScenes } from './useListedScenes';
import { useCreateScene } from './useSceneActions';
import { useSceneFix } from './useSceneFix';
import { useSingleSwipedRow } from './useSingleSwipedRow';

function ListHeader() {
  return (
    <>
      <TodayCard />
      <SectionHeader title="Highest priority first" />
    </>
  );
}

export function ScenesScreen() {
  const contentStyle = useContentStyle(true);
  const createScene = useCreateScene();
  const scenes = useListedScenes();
  const listRef = useRef<FlatList<Scene>>(null);
  const setSwipedRow = useSingleSwipedRow();
  useScrollToTop(listRef);
  useSceneFix();

  function renderRow({ item, index }: ListRenderItemInfo<Scene>) {
    return (
      <SceneRow
        scene={item}
        isFirst={index === 0}
        isLast={index === scenes.length - 1}
        onSwipeOpen={setSwipedRow}
      />
    );
  }

  return (
    <Screen hasDock>
      <TabHeader
        title="Scenes"
        action={
          <IconButton
            icon="plus"
            label="Add scene"
            variant="accent"
            onPress={() => createScene()}
          />
        }
      />
      <FlatList
        {...LIST_WINDOW_PROPS}
        initialNumToRender={8}
        ref={listRef}
        data={scenes}
        onScrollBeginDrag={() => setSwipedRow(null)}
        renderItem={renderRow}
        ListHeaderComponent={scenes.length > 0 ? ListHeader : null}
        ListEmptyComponent={ScenesEmptyState}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
