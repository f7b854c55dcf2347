import { TestShop } from '../support/TestShop';

export const SHOP_FORM = { name: 'Corner Bakery', currency: 'EUR', defaultTaxRatePct: '21' };
export const MANAGER = { name: 'Nora Quinn', pin: '4821' };

export async function createFreshShop() {
  const shop = new TestShop();
  shop.terminal.revokeAccount();
  await shop.restart();
  return shop;
}

export async function createShopAtAccountStep() {
  const shop = await createFreshShop();
  const { setup } = shop.services;
  await setup.saveShop(SHOP_FORM);
  await setup.saveManager(MANAGER);
  await setup.issueRecoveryCode();
  await setup.acknowledgeRecoveryCode();
  return shop;
}
