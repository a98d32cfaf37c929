import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button } from '../../../components/Button';
import { CommandTile } from '../../../components/CommandTile';
import { EditorLayout } from '../../../components/form/EditorLayout';
import { TextFieldRow } from '../../../components/form/TextFieldRow';
import { ListGroup } from '../../../components/ListGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { ToggleRow } from '../../../components/Toggle';

import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';

import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { ColorPicker } from './ColorPicker';
import { EmojiPicker } from './EmojiPicker';
import { LinkField } from './LinkField';
import { useCommandField } from './useCommandField';

interface CommandFieldsProps {
  screenTitle: string;

  /** Shown after the fields. */
  children: ReactNode;
}

export function CommandFields({ screenTitle, children }: CommandFieldsProps) {
  const navigation = useStackNavigation();
  const isCompact = useIsCompactScreen();
  const linkInputRef = useRef<TextInput>(null);
  const title = useCommandField('title');
  const icon = useCommandField('icon');
  const color = useCommandField('color');
  const pinned = useCommandField('pinned');

  return (
    <EditorLayout title={screenTitle} tintColor={color.value}>
      <View style={styles.preview}>
        <CommandTile
          command={{ title: title.value.trim() || '?', icon: icon.value, color: color.value }}
          size={isCompact ? 72 : 96}
        />
        <Button
          label="Choose an app"
          icon="apps"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('AppCatalog', { returnsToEditor: true })}
        />
      </View>
      <ListGroup>
        <TextFieldRow
          label="Title"
          field={title}
          isProminent
          placeholder="Shown on Home"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => linkInputRef.current?.focus()}
        />
        <LinkField inputRef={linkInputRef} />
        <ToggleRow title="Pin to Home" value={pinned.value} onChange={pinned.setValue} />
      </ListGroup>
      <SectionHeader title="Icon" />
      <ListGroup>
        <EmojiPicker title={title.value} icon={icon.value} onChange={icon.setValue} />
        <ColorPicker color={color.value} onChange={color.setValue} />
      </ListGroup>
      {children}
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: 12, paddingBottom: 18 },
});
