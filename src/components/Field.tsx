import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces the hint. */
  error?: string | null;
}

/** The label, hint and error around a form control. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  children,
  ref,
}: FieldProps & { children: ReactNode; ref?: Ref<View> }): ReactElement {
  return (
    <View ref={ref} style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" tone="secondary">
          {label}
        </AppText>
      )}
      {children}
      {error ? <ErrorText>{error}</ErrorText> : null}
      {hint && !error ? (
        <AppText variant="meta" tone="secondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
