import { createContext } from 'react';

/** Controls call it for input that involves no touch: a keyboard, a scanner or a screen reader. */
export const UserActivityContext = createContext<() => void>(() => undefined);
