import { StyleSheet } from 'react-native';
import { AppSlider } from '../../../components/AppSlider';
import { AppText } from '../../../components/AppText';
import { FieldRow } from '../../../components/form/FieldRow';
import { ListGroup } from '../../../components/ListGroup';
import { SectionFooter } from '../../../components/SectionHeader';
import { ToggleRow } from '../../../components/Toggle';
import { MAX_PRIORITY } from '../../../domain/model/limits';
import { useSceneField } from './useSceneField';

export function RankFields() {
  const priority = useSceneField('priority');
  const enabled = useSceneField('enabled');
  return (
    <>
      <ListGroup style={styles.group}>
        <FieldRow label="Priority" labelColor="textPrimary">
          <AppSlider
            label="Priority"
            value={priority.value}
            maximumValue={MAX_PRIORITY}
            valueText={String(priority.value)}
            onChange={priority.setValue}
            style={styles.slider}
          />
          <AppText aria-hidden variant="rowTitle" style={styles.priority}>
            {priority.value}
          </AppText>
        </FieldRow>
        <ToggleRow title="Enabled" value={enabled.value} onChange={enabled.setValue} />
      </ListGroup>
      <SectionFooter text="When several scenes match, the highest priority wins." />
    </>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: 14 },
  slider: { flex: 1 },
  priority: { minWidth: 30, textAlign: 'right' },
});
