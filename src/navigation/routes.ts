import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Routes carry ids, never records. An editor without an id creates a record. */
export type RouteParameters = {
  // Setup
  Welcome: undefined;
  SetupShop: undefined;
  SetupManager: undefined;
  SetupPin: { managerName: string };
  SetupRecoveryCode: undefined;
  Restore: undefined;
  LinkAccount: undefined;
  PairTerminal: undefined;

  // Sign-in
  PinLogin: undefined;
  ForgotPin: { staffId: string };

  // Selling
  Sell: undefined;
  Cart: undefined;
  OpenSales: undefined;

  // Payment
  Payment: undefined;
  Cash: { amountMinor?: number } | undefined;
  Split: undefined;
  Receipt: { saleId: string; isLateApproval?: boolean };

  // History and refunds
  History: undefined;
  SaleDetail: { saleId: string };
  Refund: { saleId: string };
  /** `isCopy` is set when an earlier refund is opened again. */
  RefundResult: { saleId: string; groupId: string; isCopy?: boolean };
  Attention: undefined;

  // Menu and shifts
  Menu: undefined;
  OpenShift: undefined;
  Shifts: undefined;
  CashMovement: { shiftId: string };
  CloseShift: { shiftId: string };
  ShiftReport: { shiftId: string };

  // Reports
  Reports: undefined;

  // Catalogue
  Catalogue: undefined;
  ProductEditor: { productId?: string } | undefined;
  Categories: undefined;
  CatalogueImport: undefined;

  // Settings
  Settings: undefined;
  BusinessDetails: undefined;
  Currency: undefined;
  TaxRates: undefined;
  ReceiptFooter: undefined;
  DeleteData: undefined;
  Backup: undefined;
  Terminals: undefined;
  Account: undefined;
  ChangeLocation: undefined;

  // Staff and help
  Staff: undefined;
  StaffEditor: { staffId: string; isPinChanged?: boolean } | undefined;
  ResetPin: { staffId: string };
  RecoveryCode: undefined;
  Help: undefined;
  HelpTopic: { topicId: string };
  About: undefined;
  Privacy: undefined;
};

export type RouteName = keyof RouteParameters;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParameters, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It merges with React Navigation's declaration.
    interface RootParamList extends RouteParameters {}
  }
}
