import { SectionHeader } from '../../components/SectionHeader';

export function BackupSection() {
  return <SectionHeader title="Backup" />;
}
