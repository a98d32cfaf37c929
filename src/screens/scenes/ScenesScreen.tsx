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
  useSceneFix();

  function renderRow({ item, index }: ListRenderItemInfo<Scene>) {
    return <SceneRow scene={item} isFirst={index === 0} isLast={index === scenes.length - 1} />;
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
        data={scenes}
        renderItem={renderRow}
        ListHeaderComponent={scenes.length > 0 ? ListHeader : null}
        ListEmptyComponent={ScenesEmptyState}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
