import { Stack } from './Stack';

/** The screens that both roles can open. */
export const commonScreens = <Stack.Group>{null}</Stack.Group>;
