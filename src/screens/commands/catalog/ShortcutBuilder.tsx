import { useEffect, useState } from 'react';
import { TextFieldRow } from '../../../components/form/TextFieldRow';
import { ListGroup } from '../../../components/ListGroup';
import { NumberedSteps } from '../../../components/NumberedSteps';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SectionFooter, SectionHeader } from '../../../components/SectionHeader';
import { COMMAND_COLORS } from '../../../constants/theme';
import { buildShortcutUrl } from '../../../domain/links/buildUrls';
import { formatCommandTitle, type BuilderFormProps } from './builderForm';
import { BuilderLayout } from './BuilderLayout';

const STEPS = [
  'In the Shortcuts app, tap + and add the action “Open App”.',
  'Choose the app and give the shortcut a name.',
  'Enter that name above.',
];

export function ShortcutBuilder({ onBack, onBuild, onDirtyChange }: BuilderFormProps) {
  const [shortcutName, setShortcutName] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isEmpty = shortcutName.trim() === '';
  const error = isSubmitted && isEmpty ? 'Enter the shortcut’s name.' : undefined;

  useEffect(() => onDirtyChange(!isEmpty), [isEmpty, onDirtyChange]);

  function buildCommand() {
    setIsSubmitted(true);
    if (!isEmpty) {
      onBuild({
        title: formatCommandTitle(shortcutName),
        url: buildShortcutUrl(shortcutName),
        icon: '🧩',
        color: COMMAND_COLORS.indigo,
      });
    }
  }

  return (
    <BuilderLayout title="Run a shortcut" onBack={onBack} onNext={buildCommand}>
      <ScreenScrollView>
        <ListGroup>
          <TextFieldRow
            label="Name"
            aria-label="Shortcut name"
            field={{ value: shortcutName, setValue: setShortcutName, error }}
            placeholder="The shortcut’s name"
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="next"
            onSubmitEditing={buildCommand}
          />
        </ListGroup>
        <SectionFooter text="Spell it exactly as it appears in the Shortcuts app." />
        <SectionHeader title="To open an app that has no link" />
        <ListGroup>
          <NumberedSteps steps={STEPS} />
        </ListGroup>
      </ScreenScrollView>
    </BuilderLayout>
  );
}
