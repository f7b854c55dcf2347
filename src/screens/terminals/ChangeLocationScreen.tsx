import { useQuery } from '@tanstack/react-query';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { getErrorMessage } from '../../domain/AppError';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useBusiness } from '../../state/useShop';
import type { AccountLocation } from '../../terminal/TerminalService';
import { useBackButton } from '../shared/useBackButton';
import { LocationList } from './LocationList';

export function ChangeLocationScreen({ navigation }: ScreenProps<'ChangeLocation'>): ReactElement {
  const { account } = useServices();
  const { locationId, currency } = useBusiness();
  const [selectedId, setSelectedId] = useState(locationId);
  const query = useQuery({ queryKey: ['locations'], queryFn: () => account.listLocations() });
  const newLocation = query.data?.find(({ id }) => id === selectedId && id !== locationId);
  const move = useAction(async (location: AccountLocation) => {
    await account.selectLocation(location);
    navigation.replace('PairTerminal');
  });

  function renderBody(): ReactElement {
    if (query.error)
      return (
        <ErrorState text={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />
      );
    if (!query.data) return <LoadingState />;
    if (query.data.length === 0)
      return (
        <EmptyState
          icon={MapPinOff}
          title="No location found"
          text={`Add one that takes ${currency} in your Square Dashboard.`}
        />
      );
    return (
      <LocationList
        locations={query.data}
        selectedId={selectedId}
        onSelect={({ id }) => setSelectedId(id)}
      />
    );
  }

  return (
    <Screen
      title="Location"
      leading={useBackButton()}
      footer={
        newLocation && (
          <>
            {move.errorMessage ? <Notice tone="danger" text={move.errorMessage} /> : null}
            <Button
              label="Use this location"
              isLoading={move.isRunning}
              onPress={() => move.run(newLocation)}
            />
          </>
        )
      }
    >
      {renderBody()}
    </Screen>
  );
}
