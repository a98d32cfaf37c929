import createEmojiRegex from 'emoji-regex';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { getTileGlyph } from '../../../components/CommandTile';
import { TextFieldRow } from '../../../components/form/TextFieldRow';
import { Icon } from '../../../components/Icon';
import { Swatch } from './Swatch';

const PRESET_EMOJIS = ['💬', '✉️', '🚇', '🎧', '📅', '🏃', '📚', '🗺️', '💳', '📷', '☕', '🏠'];

/** Typing a second emoji replaces the first. */
function EmojiInput({ onChange }: { onChange: (emoji: string) => void }) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function changeText(newText: string) {
    const lastEmoji = newText.match(createEmojiRegex())?.at(-1);
    // Other text is dropped, so that the placeholder's instruction stays visible above the keyboard.
    setText(lastEmoji ?? '');
    setError(
      lastEmoji || newText === '' ? undefined : 'Switch to the emoji keyboard and pick one.',
    );
    if (lastEmoji) {
      onChange(lastEmoji);
    }
  }

  return (
    <TextFieldRow
      label="Emoji"
      field={{ value: text, setValue: changeText, error }}
      placeholder="Use the emoji keyboard"
      autoFocus
      autoCorrect={false}
    />
  );
}

function Glyph({ text }: { text: string }) {
  return (
    <AppText variant="sheetTitle" color="textSecondary" allowFontScaling={false} numberOfLines={1}>
      {text}
    </AppText>
  );
}

interface EmojiPickerProps {
  title: string;
  icon: string;
  onChange: (icon: string) => void;
}

export function EmojiPicker({ title, icon, onChange }: EmojiPickerProps) {
  const [isInputShown, setIsInputShown] = useState(false);
  const isCustom = icon !== '' && !PRESET_EMOJIS.includes(icon);

  function selectPreset(presetIcon: string) {
    setIsInputShown(false);
    onChange(presetIcon);
  }

  return (
    <>
      <View role="radiogroup" aria-label="Icon" style={styles.grid}>
        <Swatch label="First letter" isSelected={icon === ''} onSelect={() => selectPreset('')}>
          <Glyph text={getTileGlyph({ title, icon: '' }) || '?'} />
        </Swatch>
        {PRESET_EMOJIS.map((emoji) => (
          <Swatch
            key={emoji}
            label={emoji}
            isSelected={icon === emoji}
            onSelect={() => selectPreset(emoji)}
          >
            <Glyph text={emoji} />
          </Swatch>
        ))}
        <Swatch label="Another emoji" isSelected={isCustom} onSelect={() => setIsInputShown(true)}>
          {isCustom ? <Glyph text={icon} /> : <Icon name="plus" />}
        </Swatch>
      </View>
      {isInputShown && <EmojiInput onChange={onChange} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: 8 },
});
