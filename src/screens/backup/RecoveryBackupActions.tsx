export function RecoveryBackupActions() {
  return null;
}
