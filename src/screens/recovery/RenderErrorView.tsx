import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/Button';
import { IconDisc } from '../../components/IconDisc';
import { Screen } from '../../components/Screen';
import { StatusView } from '../../components/StatusView';
import { useTheme } from '../../hooks/useTheme';

export function RenderErrorView({ resetErrorBoundary }: FallbackProps) {
  const { colors } = useTheme();
  return (
    <Screen tintColor={colors.warning}>
      <StatusView
        illustration={<IconDisc icon="alert-outline" tone="warning" size={88} />}
        title="Something went wrong"
        message="Cuehop couldn’t show this screen. Your saved commands, scenes and places are safe, and your Shortcuts still work."
        actions={<Button label="Back to Home" onPress={() => resetErrorBoundary()} />}
      />
    </Screen>
  );
}
