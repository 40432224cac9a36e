import { buildSampleEntitlement, SAMPLE_OFFERS, type SampleAccount } from '@/dev/standIns/sampleProducts';

const NOW = Date.parse('2027-06-14T12:00:00Z');

/** The app sees the result of `setAccount` at its next check: on resume, or at a relaunch. */
export function createFakeEntitlements({ isPremium = false } = {}) {
  let entitlement = buildSampleEntitlement(isPremium ? 'lifetime' : 'none', NOW);

  function setAccount(account: SampleAccount, fields = {}) {
    entitlement = { ...buildSampleEntitlement(account, NOW), ...fields };
    return entitlement;
  }

  return {
    setAccount,
    getOffers: jest.fn(async () => SAMPLE_OFFERS),
    purchase: jest.fn(async (product) => setAccount(product)),
    restore: jest.fn(async () => entitlement),
    current: jest.fn(async () => entitlement),
  };
}
