import { truncateToCodePoints } from '../../../domain/model/codePoints';
import { MAX_PLACE_NAME_LENGTH } from '../../../domain/model/limits';
import type { PlaceDraft } from '../../../domain/model/types';
import { formatCoordinate, splitAddress } from '../../../utils/formatLocation';

/** The address's first part, or the coordinates when there is no address. */
export function getDefaultPlaceName(pin: Omit<PlaceDraft, 'name'>): string {
  const { street } = splitAddress(pin.address ?? '');
  return street ? truncateToCodePoints(street, MAX_PLACE_NAME_LENGTH) : formatCoordinate(pin);
}
