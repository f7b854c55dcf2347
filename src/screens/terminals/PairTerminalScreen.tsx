import { useQuery } from '@tanstack/react-query';
import Link from 'lucide-react-native/icons/link';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getErrorMessage } from '../../domain/AppError';
import type { ScreenProps } from '../../navigation/routes';
import type { PairingAttempt, PairingProgress } from '../../services/account/PairingService';
import { useServices } from '../../state/ServicesProvider';
import { useBusiness } from '../../state/useShop';
import { useTicker } from '../../state/useTicker';
import { useIsInSetup } from '../setup/useIsInSetup';
import { PairedTerminalView } from './PairedTerminalView';
import { PairingCodeCard } from './PairingCodeCard';
import { PairingFrame } from './PairingFrame';
import { PairingInstructions } from './PairingInstructions';
import { StatusMessage } from './StatusMessage';

export function PairTerminalScreen({
  navigation,
  route,
}: ScreenProps<'PairTerminal'>): ReactElement {
  const { pairing } = useServices();
  const isLinked = useBusiness().linkedAt !== null;
  const isInSetup = useIsInSetup();
  const {
    data: attempt,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['pairingAttempt', route.key],
    queryFn: () => pairing.startPairing(),
    enabled: isLinked,
    // Only "New code" may replace the code that the user is typing.
    staleTime: Infinity,
  });
  const requestNewCode = (): void => void refetch();

  if (!isLinked) {
    const openLinkAccount = (): void =>
      isInSetup ? navigation.goBack() : navigation.replace('LinkAccount');
    return (
      <PairingFrame footer={<Button label="Link terminal account" onPress={openLinkAccount} />}>
        <StatusMessage
          icon={Link}
          tone="accent"
          title="Link your account first"
          text="The pairing code comes from your terminal account. Link it, then pair your terminal."
        />
      </PairingFrame>
    );
  }
  if (attempt && !error && !isFetching)
    return <PairingAttemptView attempt={attempt} onNewCode={requestNewCode} />;
  return (
    <PairingFrame>
      {isFetching ? (
        <LoadingState label="Getting a code…" />
      ) : (
        <ErrorState
          title="We couldn’t get a code"
          text={getErrorMessage(error)}
          onRetry={requestNewCode}
        />
      )}
    </PairingFrame>
  );
}

function PairingAttemptView({
  attempt,
  onNewCode,
}: {
  attempt: PairingAttempt;
  onNewCode: () => void;
}): ReactElement {
  const { pairing } = useServices();
  const { monotonicMs } = useTicker();
  const [progress, setProgress] = useState<PairingProgress>({ status: 'waiting' });
  useEffect(() => pairing.watchPairing(attempt, setProgress), [pairing, attempt]);

  const remainingMs =
    progress.status === 'expired' ? 0 : Math.max(0, attempt.expiresAtMonotonicMs - monotonicMs);
  const isExpired = remainingMs === 0;
  const headline = isExpired ? 'This code has expired' : 'Type this code on your terminal';
  useAnnouncement(progress.status === 'paired' ? null : headline);
  if (progress.status === 'paired') return <PairedTerminalView terminal={progress.terminal} />;

  return (
    <PairingFrame
      headline={headline}
      footer={isExpired && <Button label="New code" icon={RotateCw} onPress={onNewCode} />}
    >
      <PairingCodeCard code={attempt.pairingCode.code} remainingMs={remainingMs} />
      {progress.status === 'waiting' && progress.errorMessage ? (
        <Notice
          tone="warning"
          title="Still trying to check this code"
          text={progress.errorMessage}
        />
      ) : null}
      {!isExpired && <PairingInstructions />}
    </PairingFrame>
  );
}
