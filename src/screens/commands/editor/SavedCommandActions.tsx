import { StyleSheet } from 'react-native';
import { DeleteRow } from '../../../components/DeleteRow';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { buildCommandLink } from '../../../domain/links/deepLinks';
import { findUsage } from '../../../domain/model/findUsage';
import type { Command } from '../../../domain/model/types';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useConfirmDeletion } from '../../../hooks/useConfirmDeletion';
import { useCopyText } from '../../../hooks/useCopyText';
import type { DiscardGuard } from '../../../hooks/useDiscardGuard';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { deleteCommand } from '../../../store/configuration/commandThunks';
import { selectConfiguration } from '../../../store/configuration/selectors';

interface SavedCommandActionsProps {
  command: Command;
  discardGuard: DiscardGuard;
}

export function SavedCommandActions({ command, discardGuard }: SavedCommandActionsProps) {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const copyText = useCopyText();
  const confirmDeletion = useConfirmDeletion();
  const usage = findUsage(useAppSelector(selectConfiguration), 'commandId', command.id);

  async function deleteAndExit() {
    if (await confirmDeletion(command.title, usage)) {
      discardGuard.allowExit();
      navigation.goBack();
      dispatch(deleteCommand(command.id));
    }
  }

  return (
    <ListGroup style={styles.group}>
      <ListRow
        icon="link-variant"
        title="Copy link for Shortcuts"
        onPress={() => copyText(buildCommandLink(command.id), 'Link copied')}
      />
      <DeleteRow title="Delete command" usage={usage} onPress={() => void deleteAndExit()} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: 14 },
});
