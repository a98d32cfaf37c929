import { compareTimestamps } from './timestamps';
import type { Command } from './types';

export function compareIds(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** The order of Home and of the Commands list. */
export function compareCommands(first: Command, second: Command): number {
  return (
    first.homeOrder - second.homeOrder ||
    compareTimestamps(first.createdAt, second.createdAt) ||
    compareIds(first.id, second.id)
  );
}
