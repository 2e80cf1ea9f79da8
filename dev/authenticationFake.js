/** A phone with securityLevel, whose prompt succeeds when isAccepted(promptMessage) is true. */
export function createAuthenticationFake({ securityLevel = 'biometric', isAccepted = () => true }) {
  return {
    getSecurityLevel: async () => securityLevel,
    authenticate: async (promptMessage) => isAccepted(promptMessage),
  };
}
