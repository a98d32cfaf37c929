import { Badge } from '../../components/Badge';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { ToggleRow } from '../../components/Toggle';
import type { Tone } from '../../components/tones';
import { IMPRECISE_LOCATION_NOTE } from '../../constants/messages';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { LocationPermission } from '../../services/locationProvider';
import { settingsChanged } from '../../store/configuration/configurationSlice';
import { selectPlaces, selectShowLocationCard } from '../../store/configuration/selectors';
import { selectIsPrecise, selectPermission } from '../../store/location/locationSlice';
import { promptIfUndetermined } from '../../store/location/locationThunks';
import { formatNumber } from '../../utils/formatText';

const PERMISSION_BADGES: Record<LocationPermission, { label: string; tone: Tone }> = {
  undetermined: { label: 'Not asked yet', tone: 'neutral' },
  granted: { label: 'While using', tone: 'accent' },
  denied: { label: 'Not allowed', tone: 'warning' },
  servicesOff: { label: 'Location Services off', tone: 'warning' },
};

function PermissionRow() {
  const dispatch = useAppDispatch();
  const openSystemSettings = useOpenSystemSettings();
  const permission = useAppSelector(selectPermission) ?? 'undetermined';
  const isPrecise = useAppSelector(selectIsPrecise);
  // The Settings app lists no location choice until the app has asked once.
  const canPrompt = permission === 'undetermined';
  return (
    <ListRow
      icon="crosshairs-gps"
      title="Permission"
      subtitle={isPrecise ? undefined : IMPRECISE_LOCATION_NOTE}
      subtitleColor="warningText"
      accessibilityHint={canPrompt ? 'Asks for permission' : 'Opens iPhone Settings'}
      trailing={
        <>
          <Badge {...PERMISSION_BADGES[permission]} />
          <Icon name={canPrompt ? 'chevron-right' : 'open-in-new'} size={canPrompt ? 20 : 18} />
        </>
      }
      onPress={canPrompt ? () => void dispatch(promptIfUndetermined()) : openSystemSettings}
    />
  );
}

export function LocationSection() {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const showLocationCard = useAppSelector(selectShowLocationCard);
  const placeCount = useAppSelector((state) => selectPlaces(state).length);
  return (
    <>
      <SectionHeader title="Location" />
      <ListGroup>
        <ToggleRow
          icon="card-text-outline"
          title="Location card"
          value={showLocationCard}
          onChange={(value) => dispatch(settingsChanged({ showLocationCard: value }))}
        />
        <ListRow
          icon="map-marker-multiple-outline"
          title="Places"
          trailing={
            <AppText variant="secondary" color="textSecondary">
              {formatNumber(placeCount)}
            </AppText>
          }
          hasChevron
          onPress={() => navigation.navigate('Places')}
        />
        <PermissionRow />
      </ListGroup>
    </>
  );
}
