import createEmojiRegex from 'emoji-regex';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FONTS, TILE_SIZE } from '../constants/theme';
import { truncateToCodePoints } from '../domain/model/codePoints';
import type { Command } from '../domain/model/types';
import { useNativeViews } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';
import { getReadableTextColor } from '../utils/colors';
import { Icon, type IconName } from './Icon';

export type TileAppearance = Pick<Command, 'title' | 'icon' | 'color'>;

const CORNER_RATIO = 0.28;
const SHEEN_COLORS = ['rgba(255, 255, 255, 0.2)', 'rgba(255, 255, 255, 0)'];

/** The emoji, or else the title's first character. */
export function getTileGlyph({ title, icon }: Pick<Command, 'title' | 'icon'>): string {
  if (icon) {
    return icon;
  }
  // A flag or a family is several code points.
  const emojiMatch = createEmojiRegex().exec(title.trim());
  return emojiMatch?.index === 0
    ? emojiMatch[0]
    : truncateToCodePoints(title.trim(), 1).toUpperCase();
}

function getFrameStyle(size: number) {
  return { width: size, height: size, borderRadius: size * CORNER_RATIO };
}

interface CommandTileProps {
  command: TileAppearance;
  size?: number;
}

export const CommandTile = memo(function CommandTile({
  command,
  size = TILE_SIZE,
}: CommandTileProps) {
  const { LinearGradient } = useNativeViews();
  const glyphStyle = command.icon
    ? { fontSize: size * 0.5 }
    : { fontSize: size * 0.46, fontFamily: FONTS.bold, color: getReadableTextColor(command.color) };
  return (
    <View
      aria-hidden
      style={[styles.tile, getFrameStyle(size), { backgroundColor: command.color }]}
    >
      <LinearGradient colors={SHEEN_COLORS} style={StyleSheet.absoluteFill} />
      <Text allowFontScaling={false} numberOfLines={1} style={glyphStyle}>
        {getTileGlyph(command)}
      </Text>
    </View>
  );
});

/** A neutral tile for where there is no command. */
export function PlaceholderTile({ icon, size = TILE_SIZE }: { icon: IconName; size?: number }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, getFrameStyle(size), { backgroundColor: colors.surfaceRaised }]}>
      <Icon name={icon} size={size * 0.48} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderCurve: 'continuous',
  },
});
