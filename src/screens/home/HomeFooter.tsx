import { StyleSheet, View } from 'react-native';
import { BottomFade } from '../../components/Screen';
import { SCREEN_MARGIN } from '../../constants/theme';
import { useBottomInsets } from '../../hooks/useBottomInsets';
import { GoBar } from './GoBar';
import { LastRoutePill } from './LastRoutePill';

interface HomeFooterProps {
  /** The last measured height, including the dock's clearance. */
  height: number;
  onHeightChange: (height: number) => void;
}

/** The pill and the Go bar, floating above the dock. */
export function HomeFooter({ height, onHeightChange }: HomeFooterProps) {
  const { dockClearance } = useBottomInsets();
  return (
    <>
      <BottomFade height={Math.max(height, dockClearance)} />
      <View
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: dockClearance }]}
      >
        <LastRoutePill />
        <GoBar />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: 0,
    gap: 8,
    pointerEvents: 'box-none',
  },
});
