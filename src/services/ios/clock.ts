import { uses24HourClock } from 'react-native-localize';
import type { Clock } from '../clock';
import { NativeCuehop } from './NativeCuehop';

export const clock: Clock = {
  getNowMs: () => Date.now(),
  // Hermes caches the time zone at launch, so `Date#getTimezoneOffset` is wrong after it changes.
  getUtcOffsetMinutes: (epochMs) => NativeCuehop.getUtcOffsetMinutes(epochMs),
  uses24HourClock: () => uses24HourClock(),
};
