import { useState } from 'react';
import { ModalScreen } from '../../../components/Screen';
import type { CommandTemplate } from '../../../constants/appCatalog';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import type { ScreenProps } from '../../../types/navigation';
import { CatalogList } from './CatalogList';
import type { LinkBuilder } from './linkBuilders';

export function AppCatalogScreen({ route }: ScreenProps<'AppCatalog'>) {
  const { returnsToEditor, assignment, initialQuery = '' } = route.params ?? {};
  const navigation = useStackNavigation();
  const { setIsDirty, allowExit, confirmDiscard } = useDiscardGuard();
  const [builder, setBuilder] = useState<LinkBuilder | null>(null);

  /** Without a template, the editor keeps its fields for the user to type a link. */
  function openEditor(template?: CommandTemplate) {
    allowExit();
    if (returnsToEditor) {
      navigation.popTo('CommandEditor', { pickedValues: template }, { merge: true });
    } else {
      // A builder's result holds the user's input, so it arrives as unsaved changes.
      navigation.replace(
        'CommandEditor',
        builder ? { pickedValues: template, assignment } : { template, assignment },
      );
    }
  }

  async function closeBuilder() {
    if (await confirmDiscard()) {
      setIsDirty(false);
      setBuilder(null);
    }
  }

  return (
    <ModalScreen>
      {builder ? (
        <builder.Form
          onBack={() => void closeBuilder()}
          onBuild={openEditor}
          onDirtyChange={setIsDirty}
        />
      ) : (
        <CatalogList
          initialQuery={initialQuery}
          onPickTemplate={openEditor}
          onPickBuilder={setBuilder}
        />
      )}
    </ModalScreen>
  );
}
