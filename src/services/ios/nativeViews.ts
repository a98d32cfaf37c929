import type { NativeViews } from '../nativeViews';
import { LinearGradient } from './LinearGradient';
import { MapView } from './MapView';
import { TimePicker } from './TimePicker';

export const nativeViews: NativeViews = { MapView, TimePicker, LinearGradient };
