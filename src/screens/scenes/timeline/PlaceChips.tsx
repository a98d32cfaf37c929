import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectSortedPlaces } from '../../../store/configuration/selectors';

const ELSEWHERE = { id: null, name: 'Elsewhere' };

interface PlaceChipsProps {
  selectedPlaceId: string | null;
  onSelect: (placeId: string | null) => void;
}

export function PlaceChips({ selectedPlaceId, onSelect }: PlaceChipsProps) {
  const places = useAppSelector(selectSortedPlaces);
  const [initialPlaceId] = useState(selectedPlaceId);
  if (places.length === 0) {
    return null;
  }
  // The initial choice and "Elsewhere" lead, so that neither is scrolled out of view.
  const choices = [
    ...places.filter(({ id }) => id === initialPlaceId),
    ELSEWHERE,
    ...places.filter(({ id }) => id !== initialPlaceId),
  ];
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Place"
      data={choices}
      keyExtractor={({ id, name }) => id ?? name}
      renderItem={({ item }) => (
        <Chip
          role="radio"
          label={item.name}
          isSelected={item.id === selectedPlaceId}
          onPress={() => onSelect(item.id)}
          style={styles.chip}
        />
      )}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  chip: { maxWidth: 180 },
});
