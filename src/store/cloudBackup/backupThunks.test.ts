import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { FakeCloudBackup } from '../../../dev/fakes/fakeCloudBackup';
import { buildCommand, buildConfiguration } from '../../../dev/testing/builders';
import { advanceTimers, createTestServices, startTestApp } from '../../../dev/testing/startTestApp';
import { parseCloudListing } from '../../domain/backup/cloudFiles';
import { exportBackup } from '../backup/fileThunks';
import { commandsSaved, configurationReplaced } from '../configuration/configurationSlice';
import { selectSettings } from '../configuration/selectors';
import { backUpIfDue, backUpToCloud } from './backupThunks';
import { selectCloudFailure, selectIsAutomatic } from './cloudBackupSlice';
import { setAutomaticBackup } from './settingsThunks';
import { refreshUploadStatus } from './uploadThunks';

const HOUR_MS = 3_600_000;
const configuration = buildConfiguration({ commands: [buildCommand()] });

let services;
let cloud;
let store;

beforeEach(async () => {
  services = createTestServices(configuration);
  cloud = services.cloudBackup;
  store = await startTestApp(services);
});

/** Backs up `count` times, an hour apart. */
async function backUpRepeatedly(count) {
  for (let index = 0; index < count; index += 1) {
    await store.dispatch(backUpToCloud());
    services.clock.advanceTime(HOUR_MS);
  }
}

async function restartApp() {
  await advanceTimers();
  const { storage, clock } = services;
  store = await startTestApp(createFakeServices({ storage, clock, cloudBackup: cloud }));
}

const getUploadedFiles = () => parseCloudListing([...cloud.container.files.keys()]);
const getLastBackupAt = () => selectSettings(store.getState()).lastBackupAt;

describe('backUpToCloud', () => {
  test('writes the same JSON as an export', async () => {
    await store.dispatch(exportBackup());

    await store.dispatch(backUpToCloud());

    expect([...cloud.container.files.values()]).toEqual([
      services.fileTransfer.sharedFiles[0].text,
    ]);
  });

  test('sets lastBackupAt to the time of the uploaded file', async () => {
    await store.dispatch(backUpToCloud());

    expect(getLastBackupAt()).toBe('2027-01-12T08:42:00.000Z');
  });

  test('makes one backup for two concurrent calls', async () => {
    const results = await Promise.all([
      store.dispatch(backUpToCloud()),
      store.dispatch(backUpToCloud()),
    ]);

    expect([results, getUploadedFiles().length]).toEqual([['uploaded', 'ignored'], 1]);
  });

  test('does not back up empty data', async () => {
    store.dispatch(configurationReplaced(buildConfiguration()));

    const result = await store.dispatch(backUpToCloud());

    expect([result, cloud.calls]).toEqual(['empty', []]);
  });

  test('stores the installation id before it writes the file', async () => {
    cloud.createFile = () => new Promise(() => undefined);

    store.dispatch(backUpToCloud());
    await advanceTimers();

    expect(JSON.parse(services.storage.entries.cloudSettings).installationId).not.toBeNull();
  });

  test('backs up while local writes fail', async () => {
    services.storage.shouldFailWrites = true;

    expect(await store.dispatch(backUpToCloud())).toBe('uploaded');
  });

  test('keeps the stored settings when they cannot be read', async () => {
    services.storage.shouldFailReads = true;

    await store.dispatch(backUpToCloud());

    expect(selectCloudFailure(store.getState())).toBe('settingsFailed');
    expect(services.storage.writeCalls).toEqual([]);
  });
});

describe('a pending upload', () => {
  beforeEach(async () => {
    cloud.isUploadPaused = true;
    await backUpRepeatedly(1);
  });

  test('does not move lastBackupAt', () => {
    expect(getLastBackupAt()).toBeNull();
  });

  test('counts as the last backup if it completes before a later one fails', async () => {
    cloud.completeUploads();
    cloud.uploadError = 'storageFull';

    await store.dispatch(backUpToCloud());

    expect(getLastBackupAt()).toBe('2027-01-12T08:42:00.000Z');
  });

  test('moves lastBackupAt once it completes, also after a restart', async () => {
    await restartApp();
    cloud.completeUploads();

    await store.dispatch(refreshUploadStatus());

    expect(getLastBackupAt()).toBe('2027-01-12T08:42:00.000Z');
  });
});

describe('pruning', () => {
  test('keeps the newest 10 backups, across a restart', async () => {
    await backUpRepeatedly(6);
    await restartApp();

    await backUpRepeatedly(6);

    expect(getUploadedFiles().map(({ createdAt }) => Number(createdAt.slice(11, 13)))).toEqual([
      19, 18, 17, 16, 15, 14, 13, 12, 11, 10,
    ]);
  });

  test('deletes nothing until a newer backup has uploaded', async () => {
    await backUpRepeatedly(10);
    const expectedFiles = getUploadedFiles();
    cloud.uploadError = 'storageFull';

    await backUpRepeatedly(12);

    expect(getUploadedFiles()).toEqual(expectedFiles);
  });

  test('runs once for concurrent status checks', async () => {
    await backUpRepeatedly(10);
    cloud.isUploadPaused = true;
    await backUpRepeatedly(1);
    cloud.completeUploads();

    await Promise.all([
      store.dispatch(refreshUploadStatus()),
      store.dispatch(refreshUploadStatus()),
    ]);

    expect(cloud.calls.filter(({ operation }) => operation === 'deleteFile')).toHaveLength(1);
  });

  test('lets no iPhone with a copy of this storage remove these backups', async () => {
    await backUpRepeatedly(3);
    const expectedEntries = [...cloud.container.files];
    const { storage, clock } = services;
    const cloudBackup = new FakeCloudBackup(cloud.container);
    services = createFakeServices({ storage, clock, cloudBackup, getDeviceId: () => 'new-device' });
    store = await startTestApp(services);

    await backUpRepeatedly(12);

    expect([...cloud.container.files]).toEqual(expect.arrayContaining(expectedEntries));
  });

  test('lets no fresh installation remove or replace another installation’s backups', async () => {
    await backUpRepeatedly(3);
    const expectedEntries = [...cloud.container.files];
    services = createTestServices(buildConfiguration({ commands: [buildCommand()] }), {
      cloudBackup: new FakeCloudBackup(cloud.container),
    });
    store = await startTestApp(services);

    await backUpRepeatedly(25);

    expect([...cloud.container.files]).toEqual(expect.arrayContaining(expectedEntries));
  });
});

describe('backUpIfDue', () => {
  function editData() {
    store.dispatch(commandsSaved([buildCommand()]));
  }

  async function countBackupsAfter(elapsedMs) {
    services.clock.advanceTime(elapsedMs);
    await store.dispatch(backUpIfDue());
    return getUploadedFiles().length;
  }

  test('is off by default', async () => {
    expect(await countBackupsAfter(0)).toBe(0);
  });

  test('stays off when the setting cannot be stored', async () => {
    services.storage.shouldFailWrites = true;

    const isSaved = await store.dispatch(setAutomaticBackup(true));

    expect([isSaved, selectIsAutomatic(store.getState())]).toEqual([false, false]);
  });

  describe('after an automatic backup and a restart', () => {
    beforeEach(async () => {
      await store.dispatch(setAutomaticBackup(true));
      await store.dispatch(backUpIfDue());
      await restartApp();
    });

    test('does not back up changed data within 24 hours', async () => {
      editData();

      expect(await countBackupsAfter(24 * HOUR_MS - 1)).toBe(1);
    });

    test('backs up changed data after 24 hours', async () => {
      editData();

      expect(await countBackupsAfter(24 * HOUR_MS)).toBe(2);
    });

    test('does not back up unchanged data', async () => {
      expect(await countBackupsAfter(48 * HOUR_MS)).toBe(1);
    });

    test('calls iCloud at most once in 24 hours for unchanged data', async () => {
      await countBackupsAfter(48 * HOUR_MS);
      cloud.calls.length = 0;

      await countBackupsAfter(23 * HOUR_MS);

      expect(cloud.calls).toEqual([]);
    });

    test('backs up unchanged data that iCloud no longer holds', async () => {
      cloud.container.files.clear();

      expect(await countBackupsAfter(24 * HOUR_MS)).toBe(1);
    });

    test('backs up changed data after the clock went back by a year', async () => {
      editData();

      expect(await countBackupsAfter(-365 * 24 * HOUR_MS)).toBe(2);
    });

    test('retries a failed backup at the next check', async () => {
      editData();
      cloud.isSignedIn = false;
      await countBackupsAfter(24 * HOUR_MS);
      cloud.isSignedIn = true;

      expect(await countBackupsAfter(HOUR_MS)).toBe(2);
    });
  });

  test('writes a backup again that was removed before its upload', async () => {
    await store.dispatch(setAutomaticBackup(true));
    cloud.isUploadPaused = true;
    await store.dispatch(backUpIfDue());
    cloud.pendingUploads.clear();
    cloud.completeUploads();

    expect(await countBackupsAfter(24 * HOUR_MS)).toBe(1);
  });
});
