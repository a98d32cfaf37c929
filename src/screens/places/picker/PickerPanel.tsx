import { useEffect, useRef } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import { DeleteRow } from '../../../components/DeleteRow';
import { GroupedList } from '../../../components/GroupedList';
import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListGroup';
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
  const savedPlaces = useAppSelector(selectSortedPlaces);
  const places = scene ? savedPlaces : [];
  const listRef = useRef<FlatList<Place>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [pin.coordinate]);

  function renderRow(place: Place) {
    const isSelected = place.id === scene?.placeId;
    return (
      <PlaceRow
        place={place}
        role="radio"
        aria-checked={isSelected}
        {...(isSelected && { icon: 'check-circle', iconColor: 'accentText' })}
        onPress={() => onPickSavedPlace(place.id)}
        accessory={
          <IconButton
            icon="dots-horizontal"
            label={`Edit ${place.name}`}
            variant="plain"
            onPress={() => navigation.push('PlacePicker', { placeId: place.id })}
            style={styles.editButton}
          />
        }
      />
    );
  }

  return (
    <GroupedList
      ref={listRef}
      items={places}
      renderRow={renderRow}
      // The screen already moves above the keyboard.
      automaticallyAdjustKeyboardInsets={false}
      ListHeaderComponent={
        <>
          <PinCard pin={pin} />
          {places.length > 0 && <SectionHeader title="Saved places" />}
          {editedPlace && <DeletePlaceGroup place={editedPlace} discardGuard={discardGuard} />}
        </>
      }
      style={styles.panel}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexShrink: 0, maxHeight: '44%' },
  content: { paddingTop: SCREEN_MARGIN },
  deleteGroup: { marginTop: 14 },
  editButton: { marginRight: -8 },
});
