import type { ReactElement } from 'react';

import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { useBusiness } from '../../state/useShop';

interface TaxRatePillsProps {
  taxRatePct: number;
  onChange: (taxRatePct: number) => void;
}

export function TaxRatePills({ taxRatePct, onChange }: TaxRatePillsProps): ReactElement {
  // A saved line can have a rate that has since been removed from the settings.
  const ratesPct = [...new Set([...useBusiness().taxRatesPct, taxRatePct])].sort((a, b) => b - a);
  return (
    <PillRow>
      {ratesPct.map((ratePct) => (
        <Pill
          key={ratePct}
          label={ratePct === 0 ? 'No tax' : `${ratePct}% tax`}
          isSelected={ratePct === taxRatePct}
          onPress={() => onChange(ratePct)}
        />
      ))}
    </PillRow>
  );
}
