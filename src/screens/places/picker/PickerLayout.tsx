import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppMap } from '../../../components/AppMap';
import { IconButton } from '../../../components/IconButton';
import { SearchField } from '../../../components/SearchField';
import { SCREEN_MARGIN } from '../../../constants/theme';
import type { Coordinate } from '../../../domain/geo/coordinate';
import { createRadiusLookup } from '../../../domain/routing/createRadiusLookup';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { createThemedStyles } from '../../../hooks/useTheme';
import type { GeocoderResult } from '../../../services/geocoder';
import { selectPlaceById, selectScenes } from '../../../store/configuration/selectors';
import { selectPermission } from '../../../store/location/locationSlice';
import { requestFix } from '../../../store/location/locationThunks';
import { LocateControls } from './LocateControls';
import { PickerPanel, type PickerProps } from './PickerPanel';
import { SearchSuggestions } from './SearchSuggestions';
import { usePickerCamera } from './usePickerCamera';
import { usePin } from './usePin';

export function PickerLayout(pickerProps: PickerProps) {
  const { editedPlace, scene } = pickerProps;
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { haptics } = useServices();
  const { top } = useSafeAreaInsets();
  const isGranted = useAppSelector((state) => selectPermission(state) === 'granted');
  const scenePlace = useAppSelector((state) => selectPlaceById(state, scene?.placeId));
  const scenes = useAppSelector(selectScenes);
  const [query, setQuery] = useState('');
  const isAwaitingFixRef = useRef(false);
  const pin = usePin(editedPlace !== undefined);
  const coordinate = pin.coordinate ?? scenePlace ?? null;
  const circleRadiusM = scene?.radiusM ?? createRadiusLookup(scenes)(editedPlace?.id ?? null);
  const { region, visibleRegionRef, centerOn, trackRegion } = usePickerCamera(
    coordinate,
    circleRadiusM,
  );
  const marker = useMemo(
    () => coordinate && { coordinate, kind: 'place' as const, circleRadiusM },
    [circleRadiusM, coordinate],
  );

  useEffect(
    () => () => {
      isAwaitingFixRef.current = false;
    },
    [],
  );

  /** Every way of picking passes through here, so it also cancels a pending "Locate me". */
  function changeQuery(text: string) {
    isAwaitingFixRef.current = false;
    setQuery(text);
  }

  function closeSearch() {
    changeQuery('');
    Keyboard.dismiss();
  }

  function dropPin(position: Coordinate) {
    closeSearch();
    haptics.play('impact');
    void pin.dropPin(position);
  }

  /** Centres on the device and drops the pin there. A saved place moves only by a deliberate pick. */
  function applyLocatedFix(fix: Coordinate | null) {
    if (fix && isAwaitingFixRef.current) {
      centerOn(fix);
      if (!editedPlace) {
        void pin.dropPin(fix);
      }
    }
  }

  async function locateDevice() {
    closeSearch();
    isAwaitingFixRef.current = true;
    applyLocatedFix(await dispatch(requestFix({ mayPrompt: true, mode: 'highAccuracy' })));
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
          <LocateControls onLocate={locateDevice} />
        </View>
        <PickerPanel {...pickerProps} pin={pin} />
        <View style={[styles.searchLayer, { top: top + 4 }]}>
          <View style={styles.searchBar}>
            <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
            <SearchField
              placeholder="Search, or long-press the map"
              value={query}
              onChangeText={changeQuery}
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
