import { serverUrl } from '../../core/serverAddress.js';

/** Only a development build may use plain HTTP beyond this device. */
export const ADDRESS_OPTIONS = { allowInsecure: __DEV__ };

export const cleanAddress = (address) => serverUrl(address, ADDRESS_OPTIONS);

/** The refusal code for an address that cannot be used, or undefined. */
export function addressProblem(address) {
  try {
    cleanAddress(address);
  } catch (refusal) {
    return refusal.code;
  }
}
