/** Each account has its own query client, so no key needs the user id. */
export const queryKeys = {
  account: () => ['account'] as const,
  appleSignIn: () => ['appleSignIn'] as const,
  billingStatus: () => ['billingStatus'] as const,
  catalogEntry: (entryId: string | null) => ['catalogEntry', entryId] as const,
  catalogSearch: (request: object) => ['catalogSearch', request] as const,
  catalogSources: () => ['catalogSources'] as const,
  connections: () => ['connections'] as const,
  importJob: (jobId: string) => ['importJob', jobId] as const,
  importUpload: (draftId: string | undefined) => ['importUpload', draftId] as const,
  imports: () => ['imports'] as const,
  inbox: () => ['inbox'] as const,
  invite: () => ['invite'] as const,
  pushSettings: () => ['pushSettings'] as const,
  unreadCount: () => ['unreadCount'] as const,
};
