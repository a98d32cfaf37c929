import { Stack } from './stack';

export const backupScreens = <Stack.Group>{null}</Stack.Group>;
