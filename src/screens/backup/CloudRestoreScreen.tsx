import { useEffect } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { StackHeader } from '../../components/Headers';
import { ListGroupItem } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { useContentStyle } from '../../components/ScreenScrollView';
import { useAppDispatch } from '../../hooks/useAppStore';
import { refreshUploadStatus } from '../../store/cloudBackup/uploadThunks';
import { CloudFileRow } from './CloudFileRow';
import { CloudSearchFooter, CloudSearchStatus } from './CloudSearchStatus';
import { useBackupDownload } from './useBackupDownload';
import { useCloudListing } from './useCloudListing';

export function CloudRestoreScreen() {
  const dispatch = useAppDispatch();
  const contentStyle = useContentStyle(false);
  const { files, status, retrySearch } = useCloudListing();
  const { activeFileName, failures, startDownload, cancelDownload } = useBackupDownload();

  // Loads the settings that tell which backups are this iPhone's, and whether they have uploaded.
  useEffect(() => void dispatch(refreshUploadStatus()), [dispatch]);

  return (
    <Screen>
      <StackHeader title="Restore from iCloud" />
      {files.length === 0 ? (
        <CloudSearchStatus status={status} onRetry={retrySearch} />
      ) : (
        <FlatList
          data={files}
          keyExtractor={({ fileName }) => fileName}
          contentContainerStyle={contentStyle}
          ListHeaderComponent={
            <AppText variant="secondary" color="textSecondary" style={styles.introduction}>
              Choose a backup to see what it holds. Nothing changes until you confirm.
            </AppText>
          }
          ListFooterComponent={<CloudSearchFooter status={status} onRetry={retrySearch} />}
          renderItem={({ item: file, index }) => (
            <ListGroupItem isFirst={index === 0} isLast={index === files.length - 1}>
              <CloudFileRow
                file={file}
                isNewest={index === 0 && files.length > 1}
                isDownloading={file.fileName === activeFileName}
                failure={failures[file.fileName]}
                onPress={() => void startDownload(file.fileName)}
                onCancel={cancelDownload}
              />
            </ListGroupItem>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: 4, paddingTop: 6, paddingBottom: 14 },
});
