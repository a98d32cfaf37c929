import { Keyboard, StyleSheet, View } from 'react-native';
import { AppSlider } from '../../../components/AppSlider';
import { Card } from '../../../components/Card';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { MapThumbnail } from '../../../components/MapThumbnail';
import { SectionHeader } from '../../../components/SectionHeader';
import { CARD_PADDING } from '../../../constants/theme';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { selectPlaceById } from '../../../store/configuration/selectors';
import { formatNumber } from '../../../utils/formatText';
import { findRadiusStepIndex, RADIUS_STEPS_M } from './radiusSteps';
import { useSceneField } from './useSceneField';

export const DELETED_PLACE_MESSAGE = 'That place was deleted. Choose another, or remove it.';

export function PlaceFields({ hint = 'Add a place to match only near it' }: { hint?: string }) {
  const navigation = useStackNavigation();
  const placeId = useSceneField('placeId');
  const radiusM = useSceneField('radiusM');
  const place = useAppSelector((state) => selectPlaceById(state, placeId.value));

  const removeAction = {
    label: 'Remove',
    accessibilityLabel: 'Remove place',
    onPress: () => placeId.setValue(null),
  };

  function openPicker() {
    Keyboard.dismiss();
    navigation.push('PlacePicker', { scene: { placeId: placeId.value, radiusM: radiusM.value } });
  }

  return (
    <>
      <SectionHeader title="Where" action={placeId.value === null ? undefined : removeAction} />
      {place ? (
        <Card style={styles.card}>
          <View aria-hidden style={styles.thumbnail}>
            <MapThumbnail coordinate={place} kind="place" circleRadiusM={radiusM.value} />
          </View>
          <View style={styles.details}>
            <ListRow
              title={place.name}
              isTitleProminent
              subtitle={`Within ${formatNumber(radiusM.value)} m`}
              accessibilityHint="Chooses another place"
              hasChevron
              onPress={openPicker}
            />
            <AppSlider
              label="Radius"
              value={findRadiusStepIndex(radiusM.value)}
              maximumValue={RADIUS_STEPS_M.length - 1}
              valueText={`${radiusM.value} metres`}
              onChange={(stepIndex) => radiusM.setValue(RADIUS_STEPS_M[stepIndex] ?? radiusM.value)}
              style={styles.slider}
            />
          </View>
        </Card>
      ) : (
        <ListGroup>
          <ListRow
            icon="map-marker-plus-outline"
            title={placeId.value === null ? 'Anywhere' : 'Deleted place'}
            subtitle={placeId.value === null ? hint : DELETED_PLACE_MESSAGE}
            subtitleColor={placeId.value === null ? 'textSecondary' : 'dangerText'}
            hasChevron
            onPress={openPicker}
          />
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  thumbnail: { width: 108 },
  // The card clips the row's separator.
  details: { flex: 1, marginTop: -1 },
  slider: { marginHorizontal: CARD_PADDING, marginTop: -8, marginBottom: 6 },
});
