import { useState, type Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Button } from '../../../components/Button';
import { TextFieldRow } from '../../../components/form/TextFieldRow';
import { NOT_INSTALLED_MESSAGE } from '../../../constants/messages';
import { parseCommandUrl } from '../../../domain/links/parseCommandUrl';
import { useServices } from '../../../hooks/useServices';
import { checkTarget, openTarget, type OpenFailure } from '../../../store/routing/openTarget';
import { useCommandField } from './useCommandField';

const OPEN_FAILURE_MESSAGES: Record<OpenFailure, string> = {
  notInstalled: NOT_INSTALLED_MESSAGE,
  maybeNotInstalled: 'It didn’t open. The app may not be installed.',
  openFailed: 'It didn’t open. Check the link.',
};

export function LinkField({ inputRef }: { inputRef: Ref<TextInput> }) {
  const { urlOpener, haptics } = useServices();
  const field = useCommandField('url');
  const [failedAttempt, setFailedAttempt] = useState<{ url: string; message: string } | null>(null);
  const parseResult = parseCommandUrl(field.value);
  const attemptError = failedAttempt?.url === field.value ? failedAttempt.message : undefined;
  const suggestedUrl = parseResult.ok ? undefined : parseResult.error.suggestedUrl;

  /** Resolves the message to show, or null once the link has opened. */
  async function openLink(): Promise<string | null> {
    if (!parseResult.ok) {
      return parseResult.error.message;
    }
    const outcome = await openTarget(urlOpener, await checkTarget(urlOpener, field.value));
    return outcome === 'opened' ? null : OPEN_FAILURE_MESSAGES[outcome];
  }

  async function tryLink() {
    setFailedAttempt(null);
    const message = await openLink();
    if (message !== null) {
      haptics.play('error');
      setFailedAttempt({ url: field.value, message });
    }
  }

  return (
    <TextFieldRow
      ref={inputRef}
      label="Link"
      field={{ ...field, error: field.error ?? attemptError }}
      placeholder="app:// or https://…"
      // The URL keyboard also turns off smart quotes and dashes.
      keyboardType="url"
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      accessory={<Button label="Try" variant="tinted" isCompact onPress={() => void tryLink()} />}
      footer={
        suggestedUrl !== undefined && (
          <Button
            label={`Use ${suggestedUrl}`}
            variant="secondary"
            isCompact
            onPress={() => field.setValue(suggestedUrl)}
            style={styles.suggestion}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  suggestion: { alignSelf: 'flex-start', maxWidth: '100%', marginBottom: 12 },
});
