/** The Firestore collections that no client may read or write. */
export const SERVER_COLLECTIONS = {
  emailCodes: 'emailCodes',
  callerThrottles: 'callerThrottles',
  subscriptions: 'subscriptions',
} as const;
