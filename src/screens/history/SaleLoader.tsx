import type { ReactElement } from 'react';

import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { getErrorMessage } from '../../domain/AppError';
import type { Sale } from '../../domain/sale';
import { useSale } from '../../state/useSale';
import { useBackButton } from '../shared/useBackButton';

interface SaleLoaderProps {
  saleId: string;
  /** The title of the loading and error screens. */
  title: string;
  children: (sale: Sale) => ReactElement;
}

export function SaleLoader({ saleId, title, children }: SaleLoaderProps): ReactElement {
  const backButton = useBackButton();
  const { sale, error, reload } = useSale(saleId);
  if (sale) return children(sale);
  return (
    <Screen title={title} leading={backButton}>
      {error ? (
        <ErrorState
          title="Couldn’t open this sale"
          text={getErrorMessage(error)}
          onRetry={reload}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
