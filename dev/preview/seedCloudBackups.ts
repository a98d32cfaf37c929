import { createCloudFileName } from '../../src/domain/backup/cloudFiles';
import { serializeBackup } from '../../src/domain/backup/serializeBackup';
import type { FakeCloudContainer } from '../fakes/fakeCloudBackup';
import { loadCommuterConfiguration } from './datasets';
import type { PreviewOptions } from './options';

const OTHER_INSTALLATION_ID = 'd0000002-0000-4000-8000-000000000002';
const BACKUP_TIMES = ['2027-01-11T21:14:00Z', '2027-01-08T07:55:00Z', '2027-01-04T18:20:00Z'];

/** Adds or removes another device's backups. `corrupt` damages the newest one. */
export function seedCloudBackups(
  container: FakeCloudContainer,
  backups: PreviewOptions['icloudBackups'],
): void {
  BACKUP_TIMES.map(Date.parse).forEach((createdAtMs, index) => {
    const fileName = createCloudFileName(createdAtMs, OTHER_INSTALLATION_ID);
    if (backups === 'none') {
      container.files.delete(fileName);
      return;
    }
    container.files.set(fileName, serializeBackup(loadCommuterConfiguration(), createdAtMs));
    if (backups === 'corrupt' && index === 0) {
      container.corruptFile(fileName);
    }
  });
}
