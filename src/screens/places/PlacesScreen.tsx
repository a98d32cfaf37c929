import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { StackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { IconDisc } from '../../components/IconDisc';
import { Screen } from '../../components/Screen';
import { SectionFooter } from '../../components/SectionHeader';
import type { Place } from '../../domain/model/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRecordLimit } from '../../hooks/useRecordLimit';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { selectSortedPlaces } from '../../store/configuration/selectors';
import { PlaceRow } from './PlaceRow';

export function PlacesScreen() {
  const navigation = useStackNavigation();
  const checkCapacity = useRecordLimit('place');
  const places = useAppSelector(selectSortedPlaces);

  function addPlace() {
    if (checkCapacity()) {
      navigation.navigate('PlacePicker', {});
    }
  }

  function renderRow(place: Place) {
    return (
      <PlaceRow
        place={place}
        hasChevron
        onPress={() => navigation.navigate('PlacePicker', { placeId: place.id })}
      />
    );
  }

  return (
    <Screen hasDock>
      <StackHeader
        title="Places"
        action={<IconButton icon="plus" label="New place" variant="accent" onPress={addPlace} />}
      />
      <GroupedList
        hasDock
        items={places}
        renderRow={renderRow}
        ListEmptyComponent={
          <EmptyState
            illustration={<IconDisc icon="map-marker-outline" size={56} />}
            title="No places yet"
            message="Save home, work or the gym once, and use it in any scene."
            action={{ label: 'Add a place', onPress: addPlace }}
          />
        }
        ListFooterComponent={
          places.length > 0 ? (
            <SectionFooter text="Tap a place to rename, move or delete it." />
          ) : null
        }
      />
    </Screen>
  );
}
