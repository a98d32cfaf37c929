import { Badge } from '../../components/Badge';
import type { Command } from '../../domain/model/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectDefaultCommandId } from '../../store/configuration/selectors';
import { isAppInstalled } from '../../store/device/installedApps';
import { selectIsInstalledByScheme } from '../../store/device/installedAppsSlice';

export function NotInstalledBadge({ url }: { url: string }) {
  const isInstalled = useAppSelector((state) =>
    isAppInstalled(selectIsInstalledByScheme(state), url),
  );
  return isInstalled === false ? <Badge label="Not installed" tone="warning" /> : null;
}

export function CommandBadges({ command }: { command: Command }) {
  const isDefault = useAppSelector((state) => selectDefaultCommandId(state) === command.id);
  return (
    <>
      {isDefault && <Badge label="Default" />}
      <NotInstalledBadge url={command.url} />
    </>
  );
}
