import { createUnavailablePurchaseGateway } from '../../src/services/unavailablePurchaseGateway';

it.each(['getPrice', 'purchasePro', 'restorePurchase'])(
  '%s reports unavailable',
  async (method) => {
    expect(await createUnavailablePurchaseGateway()[method]()).toEqual({ status: 'unavailable' });
  }
);
