import { useState } from 'react';
import { ModalScreen } from '../../../components/Screen';
import type { CommandTemplate } from '../../../constants/appCatalog';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import type { ScreenProps } from '../../../types/navigation';
import type { LinkBuilder } from './linkBuilders';
import { CatalogList } from './CatalogList';

export function AppCatalogScreen({ route }: ScreenProps<'AppCatalog'>) {
  const { returnsToEditor, assignment } = route.params ?? {};
  const navigation = useStackNavigation();
  const [builder, setBuilder] = useState<LinkBuilder | null>(null);

  /** Without a template, the editor keeps its fields for the user to type a link. */
  function openEditor(template?: CommandTemplate) {
    if (returnsToEditor) {
      navigation.popTo('CommandEditor', { pickedValues: template }, { merge: true });
    } else {
      navigation.replace('CommandEditor', { template, assignment });
    }
  }

  return (
    <ModalScreen>
      {builder ? (
        <builder.Form onBack={() => setBuilder(null)} onBuild={openEditor} />
      ) : (
        <CatalogList onPickTemplate={openEditor} onPickBuilder={setBuilder} />
      )}
    </ModalScreen>
  );
}
