import { SectionList } from 'react-native';
import { ModalHeader } from '../../components/Headers';
import type { IconName } from '../../components/Icon';
import { ListGroupItem } from '../../components/ListGroup';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { ModalScreen } from '../../components/Screen';
import { useContentStyle } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { RECORD_LABELS } from '../../domain/backup/backupFormat';
import type { PortableSetting, RecordSummary } from '../../domain/backup/diffConfigurations';
import type { CollectionName } from '../../domain/model/types';
import type { ScreenProps, StackParamList } from '../../types/navigation';
import { formatNumber } from '../../utils/formatText';
import { describeWarning } from './describeImport';

const COLLECTION_ICONS: Record<CollectionName, IconName> = {
  commands: 'view-grid-outline',
  places: 'map-marker-outline',
  scenes: 'layers-triple-outline',
};

const SETTING_LABELS: Record<PortableSetting, string> = {
  defaultCommandId: 'Default command',
  showLocationCard: 'Location card',
};

function createRecordRows(records: RecordSummary[], iconColor: ListRowProps['iconColor']) {
  return records.map(({ collection, name }) => ({
    icon: COLLECTION_ICONS[collection],
    iconColor,
    title: name,
    subtitle: RECORD_LABELS[collection],
  }));
}

function createSections({ changes, warnings }: StackParamList['ImportChanges']) {
  const sections: { title: string; data: ListRowProps[] }[] = [
    {
      title: 'Warnings',
      data: warnings.map((warning) => ({
        icon: 'alert',
        iconColor: 'warningText',
        title: describeWarning(warning),
      })),
    },
    { title: 'Removes', data: createRecordRows(changes.removed, 'dangerText') },
    { title: 'Updates', data: createRecordRows(changes.updated, 'textSecondary') },
    { title: 'Adds', data: createRecordRows(changes.added, 'accentText') },
    {
      title: 'Changes settings',
      data: changes.settings.map((key) => ({ icon: 'cog-outline', title: SETTING_LABELS[key] })),
    },
  ];
  return sections.filter(({ data }) => data.length > 0);
}

/** Names every record that an import would touch, removals first. */
export function ImportChangesScreen({ route }: ScreenProps<'ImportChanges'>) {
  const contentStyle = useContentStyle(false);
  return (
    <ModalScreen>
      <ModalHeader title="What changes" subtitle="Nothing changes until you confirm" />
      <SectionList
        sections={createSections(route.params)}
        initialNumToRender={16}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={contentStyle}
        renderSectionHeader={({ section }) => (
          <SectionHeader title={section.title} detail={formatNumber(section.data.length)} />
        )}
        renderItem={({ item, index, section }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            <ListRow {...item} />
          </ListGroupItem>
        )}
      />
    </ModalScreen>
  );
}
