import { StyleSheet } from 'react-native';
import { DeleteRow } from '../../../components/DeleteRow';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { buildCommandLink } from '../../../domain/links/deepLinks';
import { findUsage } from '../../../domain/model/findUsage';
import type { Command } from '../../../domain/model/types';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useCopyText } from '../../../hooks/useCopyText';
import { useDeleteAndExit } from '../../../hooks/useDeleteAndExit';
import type { DiscardGuard } from '../../../hooks/useDiscardGuard';

import { deleteCommand } from '../../../store/configuration/commandThunks';
import { selectConfiguration } from '../../../store/configuration/selectors';

interface SavedCommandActionsProps {
  command: Command;
  discardGuard: DiscardGuard;
}

export function SavedCommandActions({ command, discardGuard }: SavedCommandActionsProps) {
  const copyText = useCopyText();
  const deleteAndExit = useDeleteAndExit(discardGuard);
  const usage = findUsage(useAppSelector(selectConfiguration), 'commandId', command.id);

  return (
    <ListGroup style={styles.group}>
      <ListRow
        icon="link-variant"
        title="Copy link for Shortcuts"
        onPress={() => copyText(buildCommandLink(command.id), 'Link copied')}
      />
      <DeleteRow
        title="Delete command"
        usage={usage}
        onPress={() => void deleteAndExit(deleteCommand(command.id), command.title, usage)}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: 14 },
});
