import type { Billing } from './Services';

function rejectRequest(): Promise<never> {
  return Promise.reject(new Error('Store billing is not connected; see docs/releasing.md'));
}

/** The app includes no billing library, so it reports the store as unavailable. */
export const unavailableBilling: Billing = {
  getPlan: rejectRequest,
  purchase: rejectRequest,
  restore: rejectRequest,
  getEntitlement: rejectRequest,
};
