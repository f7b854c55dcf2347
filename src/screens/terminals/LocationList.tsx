import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { OptionRow } from '../../components/OptionRow';
import { listPairedTerminals } from '../../domain/terminal';
import { useBusiness, useShop } from '../../state/useShop';
import type { AccountLocation } from '../../terminal/TerminalService';

interface LocationListProps {
  locations: readonly AccountLocation[];
  selectedId: string | null;
  onSelect: (location: AccountLocation) => void;
}

export function LocationList({ locations, selectedId, onSelect }: LocationListProps): ReactElement {
  const { locationName } = useBusiness();
  const hasTerminals = useShop(({ terminals }) => listPairedTerminals(terminals).length > 0);
  return (
    <>
      <View role="radiogroup" aria-label="Location">
        <Card isDivided>
          {locations.map((location) => (
            <OptionRow
              key={location.id}
              icon={MapPin}
              label={location.name}
              isSelected={location.id === selectedId}
              onPress={() => onSelect(location)}
            />
          ))}
        </Card>
      </View>
      {hasTerminals && (
        <Notice
          tone="warning"
          text={`Your terminals belong to ${locationName}. If you choose another location, you’ll need to pair them again.`}
        />
      )}
    </>
  );
}
