import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { Button } from './Button';
import { FormScrollView } from './FormScrollView';
import { Notice } from './Notice';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  /** The dialog cannot be dismissed while this is true. */
  isLoading?: boolean;
  /** Disables the confirm button. */
  disabledReason?: string | null;
  error?: string | null;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  children,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isDestructive = false,
  isLoading = false,
  disabledReason,
  error,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();

  function handleClose(): void {
    if (!isLoading) onCancel();
  }

  return (
    <Overlay isVisible={isVisible} label={title} placement="center" onClose={handleClose}>
      <FormScrollView contentContainerStyle={styles.body}>
        <AppText role="heading" variant="header">
          {title}
        </AppText>
        {message ? <AppText tone="secondary">{message}</AppText> : null}
        {children}
        {error ? <Notice tone="danger" text={error} /> : null}
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isCompact
            isLoading={isLoading}
            disabledReason={disabledReason}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel}
            variant="secondary"
            isCompact
            isDisabled={isLoading}
            onPress={onCancel}
          />
        </View>
      </FormScrollView>
    </Overlay>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  body: { gap: spacing.gap, padding: 20 },
  actions: { gap: spacing.grid, paddingTop: spacing.sm },
}));
