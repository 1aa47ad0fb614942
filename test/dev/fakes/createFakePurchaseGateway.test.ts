import { createTestEnvironment } from '../../support/createTestEnvironment';

function createGateway(purchaseOutcome) {
  return createTestEnvironment({ purchaseOutcome }).services.purchaseGateway;
}

it('returns the price', async () => {
  expect(await createGateway('success').getPrice()).toEqual({
    status: 'available',
    price: '€4.99',
  });
});

it.each([
  ['success', 'purchased'],
  ['failure', 'failed'],
  ['cancelled', 'cancelled'],
])('answers a purchase under %s with %s', async (purchaseOutcome, expectedStatus) => {
  expect((await createGateway(purchaseOutcome).purchasePro()).status).toBe(expectedStatus);
});

it('restores a completed purchase', async () => {
  const gateway = createGateway('success');
  const { purchaseRef } = await gateway.purchasePro();

  expect(await gateway.restorePurchase()).toEqual({ status: 'restored', purchaseRef });
});

it.each(['failure', 'cancelled'])('has nothing to restore after %s', async (purchaseOutcome) => {
  const gateway = createGateway(purchaseOutcome);
  await gateway.purchasePro();

  expect(await gateway.restorePurchase()).toEqual({ status: 'notFound' });
});

describe.each(['getPrice', 'purchasePro', 'restorePurchase'])('%s', (method) => {
  it('rejects when the store is unreachable', async () => {
    await expect(createGateway('unreachable')[method]()).rejects.toThrow('unreachable');
  });

  it('reports an unavailable store', async () => {
    expect(await createGateway('unavailable')[method]()).toEqual({ status: 'unavailable' });
  });
});
