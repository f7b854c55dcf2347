import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useServices } from '../../state/ServicesProvider';
import { useBusiness, useShop } from '../../state/useShop';
import { LinkFrame } from './LinkFrame';
import type { AccountLinkFlow } from './useAccountLink';

export function LinkIntroduction({ flow }: { flow: AccountLinkFlow }): ReactElement {
  const { account } = useServices();
  const { accountName, locationId } = useBusiness();
  const isOnline = useShop((state) => state.isOnline);
  const wasLinkedBefore = locationId !== null;
  const isRelink = wasLinkedBefore && flow.accountChoice === 'same';

  return (
    <LinkFrame
      headline={
        isRelink ? `Sign in to ${accountName} again` : 'Link the account that runs your terminal'
      }
      errorMessage={flow.errorMessage}
      footer={
        <>
          <Button
            label={isRelink ? 'Relink account' : 'Link terminal account'}
            isLoading={flow.isRunning}
            isDisabled={!isOnline}
            onPress={() =>
              flow.runStep(() => (isRelink ? account.relinkAccount() : account.linkAccount()))
            }
          />
          {wasLinkedBefore && (
            <Button
              variant="text"
              label={isRelink ? 'Link a different account' : 'Keep the same account'}
              isDisabled={flow.isRunning}
              onPress={() => flow.restart(isRelink ? 'different' : 'same')}
            />
          )}
        </>
      }
    >
      {!isOnline && (
        <Notice
          tone="warning"
          icon={WifiOff}
          title="You’re offline"
          text="Connect to the internet to link your account."
        />
      )}
      {flow.outcome?.kind === 'cancelled' && (
        <Notice
          title="Nothing was linked"
          text="Sign-in was cancelled. Try again when you’re ready."
        />
      )}
      {wasLinkedBefore && !isRelink && (
        <Notice
          tone="warning"
          title="A different account starts afresh"
          text={`You’ll pair your terminals again. Card payments taken with ${accountName} can’t be refunded from another account.`}
        />
      )}
      <Card isDivided>
        <ListRow
          icon={ExternalLink}
          title="Sign in with Square"
          subtitle="Its page opens, then brings you back"
        />
        <ListRow
          icon={ShieldCheck}
          title="Your password stays with Square"
          subtitle="Tillway never sees it"
        />
        <ListRow
          icon={CreditCard}
          title="Card takings go to that account"
          subtitle="Cash sales work without it"
        />
      </Card>
    </LinkFrame>
  );
}
