import { EditorForm } from '../../../components/form/EditorForm';
import { placeDraftSchema } from '../../../domain/model/recordSchemas';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useRecordLimit } from '../../../hooks/useRecordLimit';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { savePlace } from '../../../store/configuration/placeThunks';
import { selectPlaceById } from '../../../store/configuration/selectors';
import { fillMissingAddress } from '../../../store/location/fillMissingAddress';
import { toastShown } from '../../../store/toast/toastSlice';
import type { ScreenProps } from '../../../types/navigation';
import { getDefaultPlaceName } from './getDefaultPlaceName';
import { EMPTY_PLACE_VALUES, type PlaceFormValues } from './placeForm';
import { PickerLayout } from './PickerLayout';

export function PlacePickerScreen({ route }: ScreenProps<'PlacePicker'>) {
  const { placeId, initialPin, scene } = route.params;
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const discardGuard = useDiscardGuard();
  const checkCapacity = useRecordLimit('place');
  const place = useAppSelector((state) => selectPlaceById(state, placeId));
  const newValues = initialPin
    ? { ...initialPin, name: getDefaultPlaceName(initialPin) }
    : EMPTY_PLACE_VALUES;

  function returnToScene(pickedPlaceId: string | null) {
    navigation.popTo('SceneEditor', { pickedValues: { placeId: pickedPlaceId } }, { merge: true });
  }

  function saveAndExit({ lat, lon, name, address }: PlaceFormValues) {
    if (lat === null || lon === null || !(place || checkCapacity())) {
      return;
    }
    const savedPlaceId = dispatch(savePlace({ lat, lon, name, address }, placeId));
    void dispatch(fillMissingAddress(savedPlaceId));
    discardGuard.allowExit();
    if (scene) {
      returnToScene(savedPlaceId);
      return;
    }
    navigation.goBack();
    if (initialPin) {
      dispatch(toastShown('Place saved'));
    }
  }

  return (
    <EditorForm<PlaceFormValues>
      schema={placeDraftSchema}
      savedValues={place}
      newValues={newValues}
      discardGuard={discardGuard}
      onSubmit={saveAndExit}
    >
      <PickerLayout
        editedPlace={place}
        scene={scene}
        discardGuard={discardGuard}
        onPickSavedPlace={returnToScene}
      />
    </EditorForm>
  );
}
