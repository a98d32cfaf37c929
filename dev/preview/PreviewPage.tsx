import type { CSSProperties, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type ThemeColors } from '../../src/constants/theme';
import { FakeServicesContext } from '../standIns/fakeServicesContext';
import { ControlPanel } from './controlPanel/ControlPanel';
import { Phone } from './phone/Phone';
import type { PreviewController } from './previewController';

const MIN_FRAMED_WINDOW_WIDTH = 820;
/** At 667 or less, `Phone` draws a square status bar, which the rounded frame would clip. */
const FRAMED_SCREEN = { width: 393, minHeight: 668, maxHeight: 852 };
/** The bezel and the page's padding, above and below the screen. */
const FRAME_VERTICAL_SPACE = 56;

/** The app's colours as custom properties: `surfaceRaised` becomes `--surface-raised`. */
const THEME_PROPERTIES: CSSProperties = Object.fromEntries(
  (Object.keys(LIGHT_THEME.colors) as (keyof ThemeColors)[]).map((name) => [
    `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`,
    `light-dark(${LIGHT_THEME.colors[name]}, ${DARK_THEME.colors[name]})`,
  ]),
);

interface PreviewPageProps {
  controller: PreviewController;
  children: ReactNode;
}

export function PreviewPage({ controller, children }: PreviewPageProps) {
  const windowSize = useWindowDimensions();
  const isFramed = windowSize.width >= MIN_FRAMED_WINDOW_WIDTH;
  // A low window shortens the screen: scaling it would offset the libraries' gesture coordinates.
  const framedHeight = Math.min(
    FRAMED_SCREEN.maxHeight,
    Math.max(FRAMED_SCREEN.minHeight, windowSize.height - FRAME_VERTICAL_SPACE),
  );
  const { width, height } = isFramed ? { ...FRAMED_SCREEN, height: framedHeight } : windowSize;

  return (
    <FakeServicesContext value={controller.services}>
      <div className="page" data-framed={isFramed} style={THEME_PROPERTIES}>
        <Phone width={width} height={height} controller={controller}>
          {children}
        </Phone>
        {isFramed && <ControlPanel controller={controller} />}
      </div>
    </FakeServicesContext>
  );
}
