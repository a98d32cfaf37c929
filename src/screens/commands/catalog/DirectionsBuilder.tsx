import { useState } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { GroupedList } from '../../../components/GroupedList';
import { IconDisc } from '../../../components/IconDisc';
import { ListRow } from '../../../components/ListRow';
import { COMMAND_COLORS } from '../../../constants/theme';
import { buildDirectionsUrl, type TravelMode } from '../../../domain/links/buildUrls';
import type { Place } from '../../../domain/model/types';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useRecordLimit } from '../../../hooks/useRecordLimit';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { selectSortedPlaces } from '../../../store/configuration/selectors';
import { selectMapDatum } from '../../../store/location/positionSelectors';
import { formatCoordinate } from '../../../utils/formatLocation';
import { formatCommandTitle, type BuilderFormProps } from './builderForm';
import { BuilderLayout } from './BuilderLayout';
import { OptionChips } from './OptionChips';

const TRAVEL_MODE_ICONS: Record<TravelMode, string> = {
  Transit: '🚇',
  Driving: '🚗',
  Walking: '🚶',
};

export function DirectionsBuilder({ onBack, onBuild }: BuilderFormProps) {
  const navigation = useStackNavigation();
  const checkCapacity = useRecordLimit('place');
  const places = useAppSelector(selectSortedPlaces);
  const { convertToMap } = useAppSelector(selectMapDatum);
  const [travelMode, setTravelMode] = useState<TravelMode>('Transit');

  function addPlace() {
    if (checkCapacity()) {
      navigation.push('PlacePicker', { isOverModal: true });
    }
  }

  function buildCommand(place: Place) {
    onBuild({
      title: formatCommandTitle(`To ${place.name}`),
      url: buildDirectionsUrl(convertToMap(place), travelMode),
      icon: TRAVEL_MODE_ICONS[travelMode],
      color: COMMAND_COLORS.teal,
    });
  }

  function renderRow(place: Place) {
    return (
      <ListRow
        icon="map-marker-outline"
        title={place.name}
        isTitleProminent
        subtitle={place.address ?? formatCoordinate(place)}
        subtitleLineCount={1}
        hasChevron
        onPress={() => buildCommand(place)}
      />
    );
  }

  return (
    <BuilderLayout title="Directions to a place" onBack={onBack}>
      <GroupedList
        items={places}
        renderRow={renderRow}
        ListHeaderComponent={
          places.length > 0 ? (
            <OptionChips
              options={['Transit', 'Driving', 'Walking']}
              selectedOption={travelMode}
              onSelect={setTravelMode}
            />
          ) : null
        }
        ListFooterComponent={
          places.length > 0 ? (
            <Button label="Add a place" icon="plus" variant="plain" onPress={addPlace} />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            illustration={<IconDisc icon="map-marker-outline" />}
            title="No saved places yet"
            message="Save a place once, and use it as a destination."
            action={{ label: 'Add a place', onPress: addPlace }}
          />
        }
      />
    </BuilderLayout>
  );
}
