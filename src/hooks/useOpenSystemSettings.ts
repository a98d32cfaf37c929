import { useServices } from './useServices';

export function useOpenSystemSettings(): () => void {
  const { locationProvider, dialogs } = useServices();
  return () => {
    locationProvider.openSystemSettings().catch(() =>
      dialogs.alert({
        title: 'Couldn’t open Settings',
        message: 'Open the Settings app, then Privacy & Security, then Location Services.',
      }),
    );
  };
}
