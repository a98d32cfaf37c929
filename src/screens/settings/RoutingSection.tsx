import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CommandTile } from '../../components/CommandTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useAppSelector } from '../../hooks/useAppStore';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { selectCommandById, selectDefaultCommandId } from '../../store/configuration/selectors';

export function RoutingSection() {
  const navigation = useStackNavigation();
  const selectedCommandId = useAppSelector(selectDefaultCommandId);
  const defaultCommand = useAppSelector((state) => selectCommandById(state, selectedCommandId));
  return (
    <ListGroup>
      <ListRow
        icon="arrow-decision-outline"
        title="Default command"
        subtitle="When no scene matches"
        trailing={
          <View style={styles.value}>
            {defaultCommand && <CommandTile command={defaultCommand} size={26} />}
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={1}
              style={styles.title}
            >
              {defaultCommand?.title ?? 'None'}
            </AppText>
          </View>
        }
        hasChevron
        onPress={() =>
          navigation.navigate('CommandPicker', { assignment: 'default', selectedCommandId })
        }
      />
      <ListRow
        icon="layers-outline"
        title="Shortcuts and Action Button"
        hasChevron
        onPress={() => navigation.navigate('Shortcuts')}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '34%', marginRight: -8, flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
