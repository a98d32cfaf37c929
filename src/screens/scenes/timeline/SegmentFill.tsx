import { StyleSheet, Text, View } from 'react-native';
import { getTileGlyph } from '../../../components/CommandTile';
import { FONTS } from '../../../constants/theme';
import type { Scene } from '../../../domain/model/types';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectCommandById } from '../../../store/configuration/selectors';
import { getReadableTextColor } from '../../../utils/colors';

interface SegmentFillProps {
  scene: Scene;
  /** False when the block is too small for it. */
  hasGlyph: boolean;
}

/** A timeline block in the colour of the scene's command. Fills its parent. */
export function SegmentFill({ scene, hasGlyph }: SegmentFillProps) {
  const command = useAppSelector((state) => selectCommandById(state, scene.commandId));
  if (!command) {
    return null;
  }
  return (
    <View
      aria-hidden
      style={[styles.fill, { backgroundColor: command.color, borderRadius: hasGlyph ? 7 : 2 }]}
    >
      {hasGlyph && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.glyph, { color: getReadableTextColor(command.color) }]}
        >
          {getTileGlyph(command)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  glyph: { fontSize: 12, fontFamily: FONTS.bold },
});
