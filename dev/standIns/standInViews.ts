import type { NativeViews } from '../../src/services/nativeViews';
import { StandInLinearGradient } from './StandInLinearGradient';
import { StandInMapView } from './map/StandInMapView';
import { StandInTimePicker } from './StandInTimePicker';
import './standIns.css';

export const standInViews: NativeViews = {
  MapView: StandInMapView,
  TimePicker: StandInTimePicker,
  LinearGradient: StandInLinearGradient,
};
