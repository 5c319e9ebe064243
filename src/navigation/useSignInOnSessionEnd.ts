export function useSignInOnSessionEnd(): void {}
