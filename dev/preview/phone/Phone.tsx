import { useMemo, type CSSProperties, type ReactNode } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { StandInAlert } from '../../standIns/StandInAlert';
import type { PreviewController } from '../previewController';
import { OpenedUrlBanner } from './OpenedUrlBanner';
import { StatusBar } from './StatusBar';

/** The height of an iPhone SE, which has a Home button and no Dynamic Island. */
const MAX_HOME_BUTTON_SCREEN_HEIGHT = 667;
const HOME_BUTTON_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const DYNAMIC_ISLAND_INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

interface PhoneProps {
  width: number;
  height: number;
  controller: PreviewController;
  children: ReactNode;
}

export function Phone({ width, height, controller, children }: PhoneProps) {
  const hasDynamicIsland = height > MAX_HOME_BUTTON_SCREEN_HEIGHT;
  const insets = hasDynamicIsland ? DYNAMIC_ISLAND_INSETS : HOME_BUTTON_INSETS;
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const style = { width, height, '--inset-top': `${insets.top}px` } as CSSProperties;

  return (
    <div className="phone" data-dynamic-island={hasDynamicIsland} style={style}>
      <div className="app" data-testid="app">
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </div>
      <StandInAlert dialogs={controller.services.dialogs} />
      <OpenedUrlBanner controller={controller} />
      <StatusBar clock={controller.services.clock} />
      {hasDynamicIsland && <div className="home-indicator" />}
    </div>
  );
}
