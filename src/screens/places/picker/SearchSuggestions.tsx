import type { RefObject } from 'react';
import { ScrollView, View } from 'react-native';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { RADII } from '../../../constants/theme';
import type { MapRegion } from '../../../domain/geo/coordinate';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { createThemedStyles } from '../../../hooks/useTheme';
import type { GeocoderResult } from '../../../services/geocoder';
import { formatCoordinate } from '../../../utils/formatLocation';
import { formatCount } from '../../../utils/formatText';
import { OFFLINE_MESSAGE } from './placeForm';
import { usePlaceSearch, type SearchReply } from './usePlaceSearch';

interface SuggestionRowsProps {
  reply: SearchReply | null;
  onPick: (result: GeocoderResult) => void;
}

function SuggestionRows({ reply, onPick }: SuggestionRowsProps) {
  useAnnouncement(
    reply && (reply.isOffline ? OFFLINE_MESSAGE : formatCount(reply.value.length, 'result')),
  );
  if (reply === null) {
    return <ListRow icon="magnify" title="Searching…" titleColor="textSecondary" />;
  }
  if (reply.isOffline) {
    return <ListRow icon="cloud-off-outline" iconColor="warningText" title={OFFLINE_MESSAGE} />;
  }
  if (reply.value.length === 0) {
    return (
      <ListRow
        icon="map-search-outline"
        title="No places found"
        subtitle="Try other words, or long-press the map"
      />
    );
  }
  return reply.value.map((result, index) => (
    <ListRow
      key={index}
      icon="map-marker-outline"
      title={result.name}
      isTitleProminent
      subtitle={result.address ?? formatCoordinate(result)}
      subtitleLineCount={1}
      onPress={() => onPick(result)}
    />
  ));
}

interface SearchSuggestionsProps {
  /** Not empty. */
  query: string;
  biasRegionRef: RefObject<MapRegion>;
  onPick: (result: GeocoderResult) => void;
}

export function SearchSuggestions({ query, biasRegionRef, onPick }: SearchSuggestionsProps) {
  const styles = useStyles();
  const reply = usePlaceSearch(query, biasRegionRef);
  return (
    <View style={styles.panel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.list}
      >
        <ListGroup>
          <SuggestionRows reply={reply} onPick={onPick} />
        </ListGroup>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flexShrink: 1, borderRadius: RADII.card, boxShadow: `0 8px 24px ${colors.shadow}` },
  list: { flexGrow: 0, borderRadius: RADII.card },
}));
