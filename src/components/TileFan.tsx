import { StyleSheet, View } from 'react-native';
import { COMMAND_COLORS } from '../constants/theme';
import { CommandTile } from './CommandTile';

const LEFT_TILE = { title: '', icon: '✉️', color: COMMAND_COLORS.blue };
const CENTER_TILE = { title: '', icon: '🚇', color: COMMAND_COLORS.green };
const RIGHT_TILE = { title: '', icon: '💬', color: COMMAND_COLORS.purple };

/** The illustration of an empty list of commands. */
export function TileFan() {
  return (
    <View style={styles.fan}>
      <View style={styles.left}>
        <CommandTile command={LEFT_TILE} size={48} />
      </View>
      <View style={styles.center}>
        <CommandTile command={CENTER_TILE} size={60} />
      </View>
      <View style={styles.right}>
        <CommandTile command={RIGHT_TILE} size={48} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { flexDirection: 'row', alignItems: 'center' },
  left: { marginRight: -6, marginTop: 8, transform: [{ rotate: '-10deg' }] },
  center: { zIndex: 1 },
  right: { marginLeft: -6, marginTop: 8, transform: [{ rotate: '10deg' }] },
});
