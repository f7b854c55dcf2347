import { createContext } from 'react';
import type { View } from 'react-native';

/** A field reports itself when it gains focus, and null when it loses it. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | null>(null);
