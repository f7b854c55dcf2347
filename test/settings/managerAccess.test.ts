import type { Services } from '../../src/services/createServices';
import { createTestShop } from '../support/TestShop';

const LOCATION = { id: 'fake-location-1', name: 'High Street', currency: 'EUR' };

const MANAGER_CALLS: Record<string, (services: Services) => Promise<unknown>> = {
  saveBusinessDetails: ({ settings }) =>
    settings.saveBusinessDetails({ name: 'Shop', address: '', taxId: '' }),
  saveReceiptFooter: ({ settings }) => settings.saveReceiptFooter('Thanks'),
  setAppearance: ({ settings }) => settings.setAppearance('light'),
  changeCurrency: ({ settings }) => settings.changeCurrency('GBP'),
  addTaxRate: ({ settings }) => settings.addTaxRate(5),
  removeTaxRate: ({ settings }) => settings.removeTaxRate(21),
  setDefaultTaxRate: ({ settings }) => settings.setDefaultTaxRate(21),
  deleteAllData: ({ settings }) => settings.deleteAllData('DELETE'),
  linkAccount: ({ account }) => account.linkAccount(),
  relinkAccount: ({ account }) => account.relinkAccount(),
  continueLink: ({ account }) => account.continueLink(),
  adoptAccountCurrency: ({ account }) => account.adoptAccountCurrency('GBP'),
  listLocations: ({ account }) => account.listLocations(),
  selectLocation: ({ account }) => account.selectLocation(LOCATION),
  unlinkAccount: ({ account }) => account.unlinkAccount(),
  startPairing: ({ pairing }) => pairing.startPairing(),
  renameTerminal: ({ terminals }) => terminals.renameTerminal('terminal-1', 'Bar'),
  unpairTerminal: ({ terminals }) => terminals.unpairTerminal('terminal-1'),
  refreshStatuses: ({ terminals }) => terminals.refreshStatuses(),
};

test.each(Object.entries(MANAGER_CALLS))('%s refuses a cashier', async (_name, call) => {
  const shop = await createTestShop();
  shop.signIn('tom');
  await expect(call(shop.services)).rejects.toMatchObject({ code: 'forbidden' });
});
