import { Mutex } from 'async-mutex';

import type { Unsubscribe } from '../platform/interfaces';
import { Database } from '../storage/Database';
import { AccountService } from './account/AccountService';
import { PairedTerminalService } from './account/PairedTerminalService';
import { PairingService } from './account/PairingService';
import type { AppDependencies } from './AppDependencies';
import { IdleLock } from './auth/IdleLock';
import { SessionService } from './auth/SessionService';
import { BackupService } from './backup/BackupService';
import { RestoreService } from './backup/RestoreService';
import { CatalogueFileService } from './catalogue/CatalogueFileService';
import { CatalogueService } from './catalogue/CatalogueService';
import { DocumentService } from './DocumentService';
import { HistoryService } from './history/HistoryService';
import { LookupService } from './payments/LookupService';
import { TenderService } from './payments/TenderService';
import { UnresolvedPaymentService } from './payments/UnresolvedPaymentService';
import { RefundService } from './refunds/RefundService';
import { ReportExportService } from './reports/ReportExportService';
import { ReportService } from './reports/ReportService';
import { CartService } from './sales/CartService';
import type { ServiceContext } from './ServiceContext';
import { SettingsService } from './settings/SettingsService';
import { SetupService } from './setup/SetupService';
import { StaffService } from './staff/StaffService';
import { ShiftService } from './shifts/ShiftService';

export interface Services {
  context: ServiceContext;
  session: SessionService;
  staff: StaffService;
  documents: DocumentService;
  cart: CartService;
  catalogue: CatalogueService;
  catalogueFiles: CatalogueFileService;
  shifts: ShiftService;
  tender: TenderService;
  unresolvedPayments: UnresolvedPaymentService;
  lookups: LookupService;
  reports: ReportService;
  reportExports: ReportExportService;
  refunds: RefundService;
  history: HistoryService;
  setup: SetupService;
  settings: SettingsService;
  account: AccountService;
  pairing: PairingService;
  terminals: PairedTerminalService;
  backup: BackupService;
  restore: RestoreService;
}

export function createServices(dependencies: AppDependencies): Services {
  const database = new Database(dependencies.keyValueStore);
  const { store } = database;
  const idleLock = new IdleLock(store, dependencies.clock, dependencies.lifecycle);
  const context = { ...dependencies, database, store, tillMutex: new Mutex(), idleLock };
  const documents = new DocumentService(context);
  const lookups = new LookupService(context);
  return {
    context,
    session: new SessionService(context),
    staff: new StaffService(context),
    documents,
    cart: new CartService(context),
    catalogue: new CatalogueService(context),
    catalogueFiles: new CatalogueFileService(context, documents),
    shifts: new ShiftService(context, lookups),
    tender: new TenderService(context, lookups.paymentTracker),
    unresolvedPayments: new UnresolvedPaymentService(context, lookups.paymentTracker),
    lookups,
    reports: new ReportService(context),
    reportExports: new ReportExportService(context, documents),
    refunds: new RefundService(context, lookups.refundTracker),
    history: new HistoryService(context),
    setup: new SetupService(context),
    settings: new SettingsService(context),
    account: new AccountService(context),
    pairing: new PairingService(context),
    terminals: new PairedTerminalService(context),
    backup: new BackupService(context, documents),
    restore: new RestoreService(context),
  };
}

/** Loads the shop and starts the background work. The returned function stops that work. */
export async function startServices(services: Services): Promise<Unsubscribe> {
  const { database, store, connectivity } = services.context;
  await database.open();
  const stopFunctions = [
    connectivity.subscribe((isOnline) => store.setState({ isOnline })),
    services.session.start(),
    services.lookups.start(),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
