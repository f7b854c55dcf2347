import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { formatDateTime } from '../../domain/dateLabels';
import type { Timestamp } from '../../domain/timestamp';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useBusiness } from '../../state/useShop';
import { UnresolvedWorkNotice } from '../shared/UnresolvedWorkNotice';
import { useBackButton } from '../shared/useBackButton';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const { linkedAt, locationId, accountName } = useBusiness();
  const wasLinkedBefore = locationId !== null;
  return (
    <Screen
      title="Terminal account"
      leading={useBackButton()}
      footer={
        linkedAt === null && (
          <Button
            label={wasLinkedBefore ? 'Relink account' : 'Link terminal account'}
            onPress={() => navigation.navigate('LinkAccount')}
          />
        )
      }
    >
      {linkedAt === null ? (
        <EmptyState
          icon={Unlink}
          tone={wasLinkedBefore ? 'warning' : 'accent'}
          title={wasLinkedBefore ? `${accountName} isn’t linked` : 'No account linked'}
          text={
            wasLinkedBefore
              ? 'Relink it to take and refund cards again. Your terminals stay paired, and cash sales still work.'
              : 'Link your Square account to take cards. Cash sales work without it.'
          }
        />
      ) : (
        <LinkedAccountDetails
          linkedAt={linkedAt}
          onChangeLocation={() => navigation.navigate('ChangeLocation')}
        />
      )}
    </Screen>
  );
}

interface LinkedAccountDetailsProps {
  linkedAt: Timestamp;
  onChangeLocation: () => void;
}

function LinkedAccountDetails({
  linkedAt,
  onChangeLocation,
}: LinkedAccountDetailsProps): ReactElement {
  const { account } = useServices();
  const { accountName, locationName } = useBusiness();
  const [isConfirmingUnlink, setIsConfirmingUnlink] = useState(false);
  const relink = useAction(async () => {
    const { kind } = await account.relinkAccount();
    // Any other outcome means that the stored location no longer takes cards.
    if (kind !== 'linked' && kind !== 'cancelled') onChangeLocation();
  });
  const unlink = useAction(() => account.unlinkAccount());

  function closeDialog(): void {
    unlink.clearError();
    setIsConfirmingUnlink(false);
  }

  return (
    <>
      <Card isDivided>
        <ListRow
          icon={Landmark}
          title={accountName ?? 'Square account'}
          subtitle={`Since ${formatDateTime(linkedAt)}`}
          badge={{ label: 'Linked', tone: 'success' }}
        />
        <ListRow
          icon={MapPin}
          title="Location"
          subtitle={locationName}
          hasChevron
          onPress={onChangeLocation}
        />
        <ListRow
          icon={RotateCw}
          title="Relink"
          subtitle={relink.isRunning ? 'Waiting for Square…' : 'Sign in to Square again'}
          hasChevron
          onPress={() => relink.run()}
        />
      </Card>
      {relink.errorMessage ? <Notice tone="danger" text={relink.errorMessage} /> : null}
      <UnresolvedWorkNotice consequence="You can’t unlink until that’s settled." />
      <Card title="Unlink">
        <AppText tone="secondary">
          Unlinking removes the sign-in from this device, and lets you link a different account. It
          doesn’t close your Square account, sign your terminals out or withdraw Tillway’s
          permission. To do that, disconnect Tillway in your Square Dashboard.
        </AppText>
        <Button
          variant="secondary"
          isCompact
          icon={Unlink}
          label="Unlink account"
          onPress={() => setIsConfirmingUnlink(true)}
        />
      </Card>
      <ConfirmDialog
        isVisible={isConfirmingUnlink}
        title="Unlink this account?"
        message="This till can’t take or refund cards until you link it again. Cash sales carry on."
        confirmLabel="Unlink"
        isDestructive
        isLoading={unlink.isRunning}
        error={unlink.errorMessage}
        onConfirm={() => unlink.run()}
        onCancel={closeDialog}
      />
    </>
  );
}
