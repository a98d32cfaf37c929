import { SheetHeader } from '../../components/Headers';
import { IconDisc } from '../../components/IconDisc';
import { ListGroup } from '../../components/ListGroup';
import { ListRow, ROW_TILE_SIZE } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useFileImport } from './useFileImport';

export function RestoreOptionsSheet() {
  const navigation = useStackNavigation();
  // The sheet stays open beneath the picker: iOS cannot present during a dismissal.
  const importFile = useFileImport('replace');

  return (
    <Sheet>
      <SheetHeader
        title="Restore your setup"
        subtitle="You’ll see what it holds before anything changes"
      />
      <ListGroup>
        <ListRow
          tile={<IconDisc icon="cloud-download-outline" size={ROW_TILE_SIZE} />}
          title="From iCloud"
          isTitleProminent
          subtitle="A backup from this or another iPhone"
          hasChevron
          onPress={() => navigation.replace('CloudRestore')}
        />
        <ListRow
          tile={<IconDisc icon="file-document-outline" size={ROW_TILE_SIZE} />}
          title="From a file"
          isTitleProminent
          subtitle="A file that Cuehop exported"
          hasChevron
          onPress={() => void importFile()}
        />
      </ListGroup>
    </Sheet>
  );
}
