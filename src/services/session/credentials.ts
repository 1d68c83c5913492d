import type { DeviceServices } from '@/services/device/deviceServices';

const USER_ID_KEY = 'signedInUserId';

export type Credentials = { userId: string; token: string };
type CredentialServices = Pick<DeviceServices, 'storage' | 'tokenStore'>;

export async function saveCredentials(
  { storage, tokenStore }: CredentialServices,
  { userId, token }: Credentials,
): Promise<void> {
  await tokenStore.setToken(token);
  await storage.setItems([[USER_ID_KEY, userId]]);
}

/** Rejects when the keychain is locked. */
export async function loadCredentials({
  storage,
  tokenStore,
}: CredentialServices): Promise<Credentials | null> {
  const [[userId], token] = await Promise.all([storage.getItems([USER_ID_KEY]), tokenStore.getToken()]);
  // The iOS keychain outlives the app, so a token without a stored user belongs to an earlier install.
  if (token && !userId) await tokenStore.deleteToken();
  return userId && token ? { userId, token } : null;
}

export async function deleteCredentials({ storage, tokenStore }: CredentialServices): Promise<void> {
  await storage.removeItems([USER_ID_KEY]);
  await tokenStore.deleteToken();
}
