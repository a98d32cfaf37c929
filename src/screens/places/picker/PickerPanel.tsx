import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { DeleteRow } from '../../../components/DeleteRow';
import { IconButton } from '../../../components/IconButton';
import { ListGroup, ListGroupItem } from '../../../components/ListGroup';
import { LIST_WINDOW_PROPS, useContentStyle } from '../../../components/ScreenScrollView';
import { SectionHeader } from '../../../components/SectionHeader';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { findUsage } from '../../../domain/model/findUsage';
import type { Place, SceneDraft } from '../../../domain/model/types';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useDeleteAndExit } from '../../../hooks/useDeleteAndExit';
import type { DiscardGuard } from '../../../hooks/useDiscardGuard';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { deletePlace } from '../../../store/configuration/placeThunks';
import { selectConfiguration, selectSortedPlaces } from '../../../store/configuration/selectors';
import { PlaceRow } from '../PlaceRow';
import { PinCard } from './PinCard';
import type { Pin } from './usePin';

export interface PickerProps {
  editedPlace: Place | undefined;
  /** Set when a scene asked for a place. Only then are the saved places offered. */
  scene: Pick<SceneDraft, 'placeId' | 'radiusM'> | undefined;
  discardGuard: DiscardGuard;
  onPickSavedPlace: (placeId: string) => void;
}

function DeletePlaceGroup({ place, discardGuard }: { place: Place; discardGuard: DiscardGuard }) {
  const deleteAndExit = useDeleteAndExit(discardGuard);
  const usage = findUsage(useAppSelector(selectConfiguration), 'placeId', place.id);
  return (
    <ListGroup style={styles.deleteGroup}>
      <DeleteRow
        title="Delete place"
        usage={usage}
        onPress={() => void deleteAndExit(deletePlace(place.id), place.name, usage)}
      />
    </ListGroup>
  );
}

/** The part below the map: the pin's card, then the saved places or the deletion. */
export function PickerPanel({
  pin,
  editedPlace,
  scene,
  discardGuard,
  onPickSavedPlace,
}: PickerProps & { pin: Pin }) {
  const navigation = useStackNavigation();
  const contentStyle = useContentStyle(false);
  const savedPlaces = useAppSelector(selectSortedPlaces);
  const places = scene ? savedPlaces : [];
  const listRef = useRef<FlatList<Place>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [pin.coordinate]);

  function renderRow({ item, index }: ListRenderItemInfo<Place>) {
    const isSelected = item.id === scene?.placeId;
    return (
      <ListGroupItem isFirst={index === 0} isLast={index === places.length - 1}>
        <PlaceRow
          place={item}
          role="radio"
          aria-checked={isSelected}
          {...(isSelected && { icon: 'check-circle', iconColor: 'accentText' })}
          onPress={() => onPickSavedPlace(item.id)}
          accessory={
            <IconButton
              icon="dots-horizontal"
              label={`Edit ${item.name}`}
              variant="plain"
              onPress={() => navigation.push('PlacePicker', { placeId: item.id })}
              style={styles.editButton}
            />
          }
        />
      </ListGroupItem>
    );
  }

  return (
    <FlatList
      {...LIST_WINDOW_PROPS}
      ref={listRef}
      data={places}
      renderItem={renderRow}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <>
          <PinCard pin={pin} />
          {places.length > 0 && <SectionHeader title="Saved places" />}
          {editedPlace && <DeletePlaceGroup place={editedPlace} discardGuard={discardGuard} />}
        </>
      }
      style={styles.panel}
      contentContainerStyle={[contentStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexShrink: 0, maxHeight: '44%' },
  content: { paddingTop: SCREEN_MARGIN },
  deleteGroup: { marginTop: 14 },
  editButton: { marginRight: -8 },
});
