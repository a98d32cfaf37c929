import { useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { AppText } from '../../../components/AppText';
import { AppTextInput } from '../../../components/AppTextInput';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/form/FieldError';
import { SaveButton } from '../../../components/form/SaveButton';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { CARD_PADDING } from '../../../constants/theme';
import { formatCoordinate } from '../../../utils/formatLocation';
import { OFFLINE_MESSAGE, usePlaceField } from './placeForm';
import type { AddressStatus, Pin } from './usePin';

const MISSING_ADDRESS_TEXTS: Record<AddressStatus, string> = {
  loading: 'Finding address…',
  offline: OFFLINE_MESSAGE,
  settled: 'No address',
};

export function PinCard({ pin }: { pin: Pin }) {
  const name = usePlaceField('name');
  const address = usePlaceField('address');
  const nameInputRef = useRef<TextInput>(null);

  if (pin.coordinate === null) {
    return (
      <ListGroup>
        <ListRow
          icon="gesture-tap-hold"
          iconColor="accentText"
          title="Drop a pin"
          isTitleProminent
          subtitle="Search, long-press the map, or use your position"
        />
      </ListGroup>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <View style={styles.nameLine}>
          <Icon name="pencil-outline" size={17} />
          <AppTextInput
            ref={nameInputRef}
            aria-label="Place name"
            placeholder="Name this place"
            isProminent
            selectTextOnFocus
            autoCapitalize="words"
            returnKeyType="done"
            value={name.value}
            onChangeText={pin.typeName}
            onFocus={name.onFocus}
            onBlur={name.onBlur}
            style={styles.nameInput}
          />
        </View>
        <FieldError message={name.error} />
        <AppText
          variant="secondary"
          color={pin.addressStatus === 'offline' ? 'warningText' : 'textSecondary'}
          numberOfLines={2}
        >
          {address.value ?? MISSING_ADDRESS_TEXTS[pin.addressStatus]}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatCoordinate(pin.coordinate)}
        </AppText>
      </View>
      <SaveButton onInvalid={() => nameInputRef.current?.focus()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: CARD_PADDING,
    paddingTop: 2,
  },
  text: { flex: 1, gap: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: -6 },
  nameInput: { fontSize: 17 },
});
