import { parse } from 'valibot';
import { findUsage, isUnused } from '../../domain/model/findUsage';
import { hasChanges } from '../../domain/model/hasChanges';
import { commandDraftSchema } from '../../domain/model/recordSchemas';
import type { CommandDraft } from '../../domain/model/types';
import type { AppThunk } from '../types';
import { commandsSaved, recordDeleted } from './configurationSlice';
import { createRecordMetadata, updateRecord } from './recordMetadata';
import {
  selectCommandById,
  selectCommands,
  selectConfiguration,
  selectOrderedCommands,
} from './selectors';

/** Updates the command `commandId`, or adds one. Returns its id, or null at the record limit. */
export function saveCommand(draft: CommandDraft, commandId?: string): AppThunk<string | null> {
  return (dispatch, getState, services) => {
    const fields = parse(commandDraftSchema, draft);
    const command = selectCommandById(getState(), commandId);
    if (command) {
      if (hasChanges(command, fields)) {
        dispatch(commandsSaved([updateRecord(command, fields, services)]));
      }
      return command.id;
    }

    const commands = selectCommands(getState());
    const metadata = createRecordMetadata(commands.length, services);
    if (metadata) {
      const lastOrder = Math.max(-1, ...commands.map(({ homeOrder }) => homeOrder));
      const homeOrder = Math.min(lastOrder + 1, Number.MAX_SAFE_INTEGER);
      dispatch(commandsSaved([{ ...metadata, ...fields, homeOrder }]));
    }
    return metadata?.id ?? null;
  };
}

export function setCommandPinned(commandId: string, pinned: boolean): AppThunk {
  return (dispatch, getState, services) => {
    const command = selectCommandById(getState(), commandId);
    if (command && command.pinned !== pinned) {
      dispatch(commandsSaved([updateRecord(command, { pinned }, services)]));
    }
  };
}

/** Moves a command to `toIndex` of the home order. */
export function moveCommand(commandId: string, toIndex: number): AppThunk {
  return (dispatch, getState, services) => {
    const commands = [...selectOrderedCommands(getState())];
    const fromIndex = commands.findIndex(({ id }) => id === commandId);
    if (fromIndex === -1 || fromIndex === toIndex || toIndex < 0 || toIndex >= commands.length) {
      return;
    }
    // Reusing the existing homeOrder values leaves the records outside the moved range unchanged.
    const homeOrders = commands.map(({ homeOrder }) => homeOrder);
    const areOrdersDistinct = new Set(homeOrders).size === homeOrders.length;
    commands.splice(toIndex, 0, ...commands.splice(fromIndex, 1));
    const changedCommands = commands.flatMap((command, index) => {
      const homeOrder = areOrdersDistinct ? homeOrders[index] : index;
      return command.homeOrder === homeOrder ? [] : updateRecord(command, { homeOrder }, services);
    });
    dispatch(commandsSaved(changedCommands));
  };
}

/** Does nothing while a scene or the default uses the command. */
export function deleteCommand(commandId: string): AppThunk {
  return (dispatch, getState) => {
    if (isUnused(findUsage(selectConfiguration(getState()), 'commandId', commandId))) {
      dispatch(recordDeleted({ collection: 'commands', id: commandId }));
    }
  };
}
