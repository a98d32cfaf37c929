import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { createSelector } from '@reduxjs/toolkit';
import type { ListRenderItemInfo } from 'react-native';
import { ListGroupItem } from '../../components/ListGroup';
import { LIST_WINDOW_PROPS, useContentStyle } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { SheetFrame } from '../../components/Sheet';
import { explainScenes, type SceneExplanation } from '../../domain/routing/explainScenes';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectRoutingRules } from '../../store/configuration/selectors';
import {
  selectIsLocationUnavailable,
  selectLocalTime,
  selectUsableFix,
} from '../../store/routing/previewSelectors';
import { ExplanationHeader } from './ExplanationHeader';
import { ExplanationRow } from './ExplanationRow';

/** The scenes that match or still could, then the others, each group in routing order. */
const selectGroupedExplanations = createSelector(
  [selectRoutingRules, selectLocalTime, selectUsableFix, selectIsLocationUnavailable],
  (rules, localTime, fix, isLocationUnavailable) => {
    const isMatching = ({ matchStatus }: SceneExplanation) =>
      matchStatus === 'bestMatch' ||
      matchStatus === 'outranked' ||
      (matchStatus === 'locationUnavailable' && !isLocationUnavailable);
    const explanations = explainScenes(rules, localTime, fix);
    const matching = explanations.filter(isMatching);
    return {
      explanations: [
        ...matching,
        ...explanations.filter((explanation) => !isMatching(explanation)),
      ],
      matchingCount: matching.length,
    };
  },
);

export function RouteExplanationSheet() {
  const contentStyle = useContentStyle(false);
  const { explanations, matchingCount } = useAppSelector(selectGroupedExplanations);

  function renderRow({ item, index }: ListRenderItemInfo<SceneExplanation>) {
    return (
      <>
        {index === matchingCount && <SectionHeader title="Not now" />}
        <ListGroupItem
          isFirst={index === 0 || index === matchingCount}
          isLast={index === matchingCount - 1 || index === explanations.length - 1}
        >
          <ExplanationRow explanation={item} />
        </ListGroupItem>
      </>
    );
  }

  return (
    <SheetFrame>
      <BottomSheetFlatList
        {...LIST_WINDOW_PROPS}
        data={explanations}
        keyExtractor={({ scene }: SceneExplanation) => scene.id}
        renderItem={renderRow}
        ListHeaderComponent={ExplanationHeader}
        contentContainerStyle={contentStyle}
      />
    </SheetFrame>
  );
}
