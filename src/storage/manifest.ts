import { z } from 'zod';

import { DERIVED_DATA_VERSION, STORAGE_VERSION } from './keys';

/** Counters, and the keys that start-up reads. It is committed with the records that it describes. */
export const manifestSchema = z.object({
  storageVersion: z.int(),
  /** Null while the derived data is being rebuilt. */
  derivedDataVersion: z.int().nullable(),
  /** The sales that the latest rebuild could not read, and which the totals therefore omit. */
  omittedSaleIds: z.array(z.string()),
  nextSaleId: z.int(),
  nextShiftId: z.int(),
  /** The count of paid and voided sales, which is the next index in the history. */
  nextSequenceNo: z.int(),
  productChunkCount: z.int(),
  cartSaleId: z.string().nullable(),
  activeSaleIds: z.array(z.string()),
  openShiftIds: z.array(z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export function createEmptyManifest(): Manifest {
  return {
    storageVersion: STORAGE_VERSION,
    derivedDataVersion: DERIVED_DATA_VERSION,
    omittedSaleIds: [],
    nextSaleId: 1,
    nextShiftId: 1,
    nextSequenceNo: 0,
    productChunkCount: 0,
    cartSaleId: null,
    activeSaleIds: [],
    openShiftIds: [],
  };
}
