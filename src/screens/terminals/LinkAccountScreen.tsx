import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { listPairedTerminals } from '../../domain/terminal';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useBusiness } from '../../state/useShop';
import { useIsInSetup } from '../setup/useIsInSetup';
import { CurrencyMismatch, LocationChoice, NoLocation } from './LinkFollowUps';
import { LinkFrame } from './LinkFrame';
import { LinkIntroduction } from './LinkIntroduction';
import { StatusMessage } from './StatusMessage';
import { useAccountLink } from './useAccountLink';
import { useLeaveOptionalStep } from './useLeaveOptionalStep';

export function LinkAccountScreen({ navigation }: ScreenProps<'LinkAccount'>): ReactElement {
  const { setup, context } = useServices();
  const { linkedAt } = useBusiness();
  const isInSetup = useIsInSetup();

  async function continueAfterLink(): Promise<void> {
    const hasTerminal = listPairedTerminals(context.store.getState().terminals).length > 0;
    if (isInSetup && hasTerminal) {
      await setup.finishSetup();
    } else if (isInSetup) {
      await setup.completeAccountStep();
      navigation.navigate('PairTerminal');
    } else if (!hasTerminal) {
      navigation.replace('PairTerminal');
    } else {
      navigation.goBack();
    }
  }

  const flow = useAccountLink(continueAfterLink);
  if (!context.terminalService.isConfigured) return <NotConfigured />;
  if (linkedAt !== null) return <LinkedAccount onContinue={continueAfterLink} />;

  switch (flow.outcome?.kind) {
    case 'choose_location':
      return <LocationChoice flow={flow} locations={flow.outcome.locations} />;
    case 'no_location':
      return <NoLocation flow={flow} />;
    case 'currency_mismatch':
      return <CurrencyMismatch flow={flow} accountCurrency={flow.outcome.accountCurrency} />;
    default:
      return <LinkIntroduction flow={flow} />;
  }
}

function NotConfigured(): ReactElement {
  const leave = useAction(useLeaveOptionalStep());
  return (
    <LinkFrame
      errorMessage={leave.errorMessage}
      footer={<Button label="Continue with cash" onPress={() => leave.run()} />}
    >
      <StatusMessage
        icon={Banknote}
        tone="accent"
        title="Cards aren’t set up in this version"
        text="This copy of Tillway has no connection to Square, so it can’t link a terminal account. You can still take cash. For cards, ask whoever supplied the app."
      />
    </LinkFrame>
  );
}

function LinkedAccount({ onContinue }: { onContinue: () => Promise<void> }): ReactElement {
  const { account } = useServices();
  const { accountName, locationName } = useBusiness();
  const continuation = useAction(onContinue);
  const unlink = useAction(() => account.unlinkAccount());
  return (
    <LinkFrame
      errorMessage={continuation.errorMessage ?? unlink.errorMessage}
      footer={
        <>
          <Button
            label="Continue"
            isLoading={continuation.isRunning}
            onPress={() => continuation.run()}
          />
          <Button variant="text" label="Unlink this account" onPress={() => unlink.run()} />
        </>
      }
    >
      <StatusMessage
        icon={Check}
        tone="success"
        title="Account linked"
        text={`${accountName} · ${locationName}`}
      />
    </LinkFrame>
  );
}
