import type { ReactElement } from 'react';

import type { Sale } from '../../domain/sale';
import { useSale } from '../../state/useSale';
import { LoadingScreen } from './LoadingScreen';

interface SaleLoaderProps {
  saleId: string;
  /** The title of the loading and error screens. */
  title: string;
  children: (sale: Sale) => ReactElement;
}

export function SaleLoader({ saleId, title, children }: SaleLoaderProps): ReactElement {
  const { sale, error, reload } = useSale(saleId);
  if (sale) return children(sale);
  return (
    <LoadingScreen
      title={title}
      error={error}
      errorTitle="Couldn’t open this sale"
      onRetry={reload}
    />
  );
}
