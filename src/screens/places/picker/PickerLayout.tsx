import { useMemo, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppMap } from '../../../components/AppMap';
import { IconButton } from '../../../components/IconButton';
import { SearchField } from '../../../components/SearchField';
import { SCREEN_MARGIN } from '../../../constants/theme';
import type { Coordinate } from '../../../domain/geo/coordinate';
import { DEFAULT_RADIUS_M } from '../../../domain/model/defaults';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { createThemedStyles } from '../../../hooks/useTheme';
import type { GeocoderResult } from '../../../services/geocoder';
import { selectPlaceById } from '../../../store/configuration/selectors';
import { selectPermission } from '../../../store/location/locationSlice';
import { LocateControls } from './LocateControls';
import { PickerPanel, type PickerProps } from './PickerPanel';
import { SearchSuggestions } from './SearchSuggestions';
import { usePickerCamera } from './usePickerCamera';
import { usePin } from './usePin';

export function PickerLayout(pickerProps: PickerProps) {
  const { editedPlace, scene } = pickerProps;
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { haptics } = useServices();
  const { top } = useSafeAreaInsets();
  const isGranted = useAppSelector((state) => selectPermission(state) === 'granted');
  const scenePlace = useAppSelector((state) => selectPlaceById(state, scene?.placeId));
  const [query, setQuery] = useState('');
  const pin = usePin(editedPlace !== undefined);
  const coordinate = pin.coordinate ?? scenePlace ?? null;
  const circleRadiusM = scene?.radiusM ?? DEFAULT_RADIUS_M;
  const { region, visibleRegionRef, centerOn, trackRegion } = usePickerCamera(
    coordinate,
    circleRadiusM,
  );
  const marker = useMemo(
    () => coordinate && { coordinate, kind: 'place' as const, circleRadiusM },
    [circleRadiusM, coordinate],
  );

  function closeSearch() {
    setQuery('');
    Keyboard.dismiss();
  }

  function dropPin(position: Coordinate) {
    closeSearch();
    haptics.play('impact');
    void pin.dropPin(position);
  }

  function pickDevicePosition(position: Coordinate) {
    dropPin(position);
    centerOn(position);
  }

  function pickSearchResult(result: GeocoderResult) {
    closeSearch();
    pin.pickSearchResult(result);
    centerOn(result);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={styles.fill}>
        <View style={styles.fill}>
          <AppMap
            region={region}
            marker={marker}
            isInteractive
            showsDevicePosition={isGranted}
            accessibilityLabel="Map for picking a place"
            onLongPress={dropPin}
            onRegionChange={trackRegion}
            style={styles.fill}
          />
          <LocateControls onLocate={pickDevicePosition} />
        </View>
        <PickerPanel {...pickerProps} pin={pin} />
        <View style={[styles.searchLayer, { top: top + 4 }]}>
          <View style={styles.searchBar}>
            <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
            <SearchField
              placeholder="Search, or long-press the map"
              value={query}
              onChangeText={setQuery}
              style={styles.fill}
            />
          </View>
          {query.trim() !== '' && (
            <SearchSuggestions
              query={query.trim()}
              biasRegionRef={visibleRegionRef}
              onPick={pickSearchResult}
            />
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  searchLayer: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    gap: 8,
    pointerEvents: 'box-none',
  },
  searchBar: { flexDirection: 'row', alignItems: 'center', gap: 8 },
}));
