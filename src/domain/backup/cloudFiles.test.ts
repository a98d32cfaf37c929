import { buildId } from '../../../dev/testing/builders';
import {
  createCloudFileName,
  findExpiredFiles,
  parseCloudFileName,
  parseCloudListing,
} from './cloudFiles';

const OWN_ID = buildId();
const OTHER_ID = buildId();

function buildFileName(day, installationId = OWN_ID) {
  return createCloudFileName(Date.UTC(2027, 0, day), installationId);
}

function buildFileNames(count, installationId = OWN_ID) {
  return Array.from({ length: count }, (_, index) => buildFileName(index + 1, installationId));
}

function findExpiredFileNames(fileNames, uploadedFileName) {
  return findExpiredFiles(fileNames, parseCloudFileName(uploadedFileName)).map(
    ({ fileName }) => fileName,
  );
}

describe('file names', () => {
  const createdAt = '2027-01-12T08:42:07.123Z';
  const fileName = `cuehop-2027-01-12T08-42-07-123Z-${OWN_ID}.json`;

  test('names a file with its UTC time and installation id', () => {
    expect(createCloudFileName(Date.parse(createdAt), OWN_ID)).toBe(fileName);
  });

  test('reads the time and the installation id from a name', () => {
    expect(parseCloudFileName(fileName)).toEqual({ fileName, createdAt, installationId: OWN_ID });
  });

  test.each(['.DS_Store', 'notes.json', `${fileName}.tmp`, fileName.replace('-01-', '-13-')])(
    'ignores %s',
    (otherName) => {
      expect(parseCloudListing([otherName])).toEqual([]);
    },
  );

  test('lists the backups of every installation, newest first', () => {
    const files = parseCloudListing([
      buildFileName(2),
      buildFileName(10, OTHER_ID),
      buildFileName(1),
    ]);

    expect(files.map((file) => file.createdAt.slice(0, 10))).toEqual([
      '2027-01-10',
      '2027-01-02',
      '2027-01-01',
    ]);
  });
});

describe('findExpiredFiles', () => {
  test('retains 10 backups', () => {
    expect(findExpiredFileNames(buildFileNames(10), buildFileName(10))).toEqual([]);
  });

  test('expires the oldest backups beyond 10', () => {
    expect(findExpiredFileNames(buildFileNames(12), buildFileName(12))).toEqual([
      buildFileName(2),
      buildFileName(1),
    ]);
  });

  test('never expires another installation’s backup', () => {
    const fileNames = [...buildFileNames(15, OTHER_ID), buildFileName(20)];

    expect(findExpiredFileNames(fileNames, buildFileName(20))).toEqual([]);
  });

  test('retains the uploaded backup when its time is the earliest', () => {
    expect(findExpiredFileNames(buildFileNames(11), buildFileName(1))).toEqual([buildFileName(2)]);
  });
});
