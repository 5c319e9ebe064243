/** Maps each service name to its password. */
export const keychainEntries = new Map<string, string>();

export const fakeKeychain = {
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'aesGcmWithoutPrompt' },
  getAllGenericPasswordServices: async () => [...keychainEntries.keys()],
  getGenericPassword: jest.fn(
    async ({ service }) =>
      keychainEntries.has(service) && {
        password: keychainEntries.get(service),
      },
  ),
  setGenericPassword: jest.fn(async (_username, password, { service }) => {
    keychainEntries.set(service, password);
    return { service };
  }),
  resetGenericPassword: async ({ service }: { service: string }) =>
    keychainEntries.delete(service),
};
