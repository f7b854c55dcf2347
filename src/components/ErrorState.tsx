import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title?: string;
  text?: string;
  onRetry?: () => void;
}

export function ErrorState({
  title = 'This didn’t load',
  text,
  onRetry,
}: ErrorStateProps): ReactElement {
  useAnnouncement(title);
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={title}
      text={text}
      action={onRetry && { label: 'Try again', icon: RotateCw, onPress: onRetry }}
    />
  );
}
