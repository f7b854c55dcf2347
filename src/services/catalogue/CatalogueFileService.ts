import {
  formatCatalogueCsv,
  parseCatalogueCsvInSteps,
  type ParsedCatalogue,
} from '../../documents/catalogueCsv';
import type { ColumnAssignment } from '../../documents/catalogueImport/columns';
import { throwReadFailure } from '../../documents/fileErrors';
import { AppError } from '../../domain/AppError';
import { listProductFields } from '../../domain/catalogue';
import { planImport, type ImportPlan } from '../../domain/catalogueImport';
import { getDay } from '../../domain/timestamp';
import type { Clock, PickedFile } from '../../platform/interfaces';
import { requireBusiness } from '../../storage/ShopState';
import { requireManager } from '../access';
import type { DocumentService } from '../DocumentService';
import { getCurrentTimestamp, type ServiceContext } from '../ServiceContext';
import { transactAsManager } from '../transactAsManager';
import { stageProducts } from './stageCatalogue';

const MAX_FILE_SIZE_MB = 20;
const BYTES_PER_MB = 1024 * 1024;
const MAX_BLOCKING_MS = 50;

const NOT_UTF8_CSV_MESSAGE =
  'This file isn’t UTF-8 CSV. It may be an Excel workbook, or text in another encoding. Open it in your spreadsheet and save it as “CSV UTF-8”.';

export interface CatalogueFile {
  /** Differs each time a file is picked. */
  id: string;
  name: string;
  text: string;
}

export interface ImportPreview {
  parsed: ParsedCatalogue;
  plan: ImportPlan;
}

export class CatalogueFileService {
  constructor(
    private readonly context: ServiceContext,
    private readonly documents: DocumentService,
  ) {}

  async exportCatalogue(): Promise<void> {
    const state = this.context.store.getState();
    requireManager(state);
    const products = listProductFields(state.products, state.categories);
    await this.documents.shareFile({
      title: 'Catalogue',
      fileName: `catalogue-${getDay(getCurrentTimestamp(this.context.clock))}.csv`,
      kind: 'csv',
      write: (appendText) =>
        appendText(formatCatalogueCsv(products, requireBusiness(state).currency)),
    });
  }

  /** Returns null when the manager cancels. */
  async pickFile(): Promise<CatalogueFile | null> {
    requireManager(this.context.store.getState());
    const file = await this.context.filePicker.pickFile('csv').catch(throwReadFailure);
    return (
      file && {
        id: this.context.crypto.createUuid(),
        name: file.name,
        text: await readFileText(file),
      }
    );
  }

  /** Stores nothing. `onProgress` receives a fraction from 0 to 1 while a large file is read. */
  async previewImport(
    csvText: string,
    options: { columnAssignment?: ColumnAssignment; onProgress?: (fraction: number) => void } = {},
  ): Promise<ImportPreview> {
    const { store, clock } = this.context;
    requireManager(store.getState());
    const { currency, defaultTaxRatePct } = requireBusiness(store.getState());
    const { columnAssignment, onProgress } = options;
    const steps = parseCatalogueCsvInSteps(csvText, {
      currency,
      defaultTaxRatePct,
      columnAssignment,
    });
    const parsed = await runSteps(clock, steps, onProgress);
    return { parsed, plan: planImport(parsed, store.getState(), defaultTaxRatePct) };
  }

  /** Stores every change or none. It plans again, so that a repeated call adds nothing. */
  commitImport(parsed: Pick<ParsedCatalogue, 'rows' | 'rowErrors'>): Promise<ImportPlan> {
    return transactAsManager(this.context, (transaction) => {
      const plan = planImport(parsed, transaction.state, transaction.business.defaultTaxRatePct);
      const edits = [...plan.added, ...plan.updated].map(({ match, fields }) => ({
        productId: match?.id,
        fields,
      }));
      stageProducts(this.context, transaction, edits);
      return plan;
    });
  }
}

async function readFileText(file: PickedFile): Promise<string> {
  if (file.sizeBytes > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    throw new AppError(
      'invalid_input',
      `This file is over ${MAX_FILE_SIZE_MB} MB. Remove the columns you don’t need, or split it into smaller files.`,
    );
  }
  const text = decodeUtf8(await file.readBytes(0, file.sizeBytes).catch(throwReadFailure));
  // A binary or UTF-16 file can be valid UTF-8, but CSV never contains a null character.
  if (text.includes('\0')) throw new AppError('invalid_input', NOT_UTF8_CSV_MESSAGE);
  if (text.trim() === '')
    throw new AppError('invalid_input', 'This file is empty. Choose another.');
  return text;
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new AppError('invalid_input', NOT_UTF8_CSV_MESSAGE, { cause });
  }
}

/** Runs `steps` to the end, and returns to the event loop often enough for the screen to draw. */
async function runSteps<Result>(
  clock: Clock,
  steps: Generator<number, Result>,
  onProgress: ((fraction: number) => void) | undefined,
): Promise<Result> {
  let resumedAtMs = clock.getMonotonicMs();
  let step = steps.next();
  while (!step.done) {
    if (clock.getMonotonicMs() - resumedAtMs >= MAX_BLOCKING_MS) {
      onProgress?.(step.value);
      await new Promise<void>((resolve) => clock.startTimer(0, resolve));
      resumedAtMs = clock.getMonotonicMs();
    }
    step = steps.next();
  }
  return step.value;
}
