import type { CommandDraft } from '../../../domain/model/types';
import { createFieldHook } from '../../../hooks/useFormField';

export const useCommandField = createFieldHook<CommandDraft>();
