import { StyleSheet } from 'react-native';
import { isUnused, type Usage } from '../domain/model/findUsage';
import { formatCount } from '../utils/formatText';
import { AppText } from './AppText';
import { ListRow } from './ListRow';

function summarizeUsage({ scenes }: Usage): string {
  const [firstScene] = scenes;
  if (!firstScene) {
    return 'Your default';
  }
  return `Used by ${scenes.length === 1 ? firstScene.name : formatCount(scenes.length, 'scene')}`;
}

interface DeleteRowProps {
  title: string;
  usage?: Usage;
  onPress: () => void;
}

export function DeleteRow({ title, usage, onPress }: DeleteRowProps) {
  return (
    <ListRow
      icon="trash-can-outline"
      iconColor="dangerText"
      title={title}
      titleColor="dangerText"
      trailing={
        usage &&
        !isUnused(usage) && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.usage}>
            {summarizeUsage(usage)}
          </AppText>
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  usage: { maxWidth: '45%' },
});
