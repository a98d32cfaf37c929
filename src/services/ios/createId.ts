import { randomBytes } from 'react-native-quick-crypto';
import { v4 as createUuid } from 'uuid';

const UUID_BYTE_COUNT = 16;

export function createId(): string {
  return createUuid({ random: randomBytes(UUID_BYTE_COUNT) });
}
