import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useShop } from '../../state/useShop';

const TITLE = 'This screen stopped working';

/** The services outlive the failed screens, so the cart, the session and any payment carry on. */
export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const isSelling = useShop(({ session }) => Boolean(session?.shiftId));
  useAnnouncement(TITLE);
  return (
    <Screen
      footer={
        <Button
          label={isSelling ? 'Back to the sale' : 'Try again'}
          onPress={() => resetErrorBoundary()}
        />
      }
    >
      <EmptyState
        icon={LifeBuoy}
        tone="warning"
        title={TITLE}
        text="Your sales are safe, and any card payment is still being followed. If this keeps happening, close Tillway and open it again."
      />
    </Screen>
  );
}
