/** The `demo-` prefix keeps the Firebase CLI and SDKs away from every hosted service. */
export const DEMO_PROJECT_ID = 'demo-brain-dump-notes';

export const DEMO_FIREBASE_OPTIONS = {
  apiKey: 'demo-api-key',
  appId: 'demo-app-id',
  projectId: DEMO_PROJECT_ID,
};

export interface BackendPorts {
  auth: number;
  firestore: number;
  functions: number;
  mailInbox: number;
}

/** The ports of `npm run dev`. Tests and benchmarks use free ports. */
export const DEV_PORTS: BackendPorts = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  mailInbox: 8025,
};

export interface BackendAddresses {
  host: string;
  authUrl: string;
  firestorePort: number;
  functionsPort: number;
  mailInboxUrl: string;
}

/** Expo inlines an `EXPO_PUBLIC_` variable only where its full name is written out. */
export function getBackendAddresses(host = '127.0.0.1'): BackendAddresses {
  return {
    host,
    authUrl: `http://${host}:${process.env.EXPO_PUBLIC_AUTH_EMULATOR_PORT ?? DEV_PORTS.auth}`,
    firestorePort: Number(process.env.EXPO_PUBLIC_FIRESTORE_EMULATOR_PORT ?? DEV_PORTS.firestore),
    functionsPort: Number(process.env.EXPO_PUBLIC_FUNCTIONS_EMULATOR_PORT ?? DEV_PORTS.functions),
    mailInboxUrl: `http://${host}:${process.env.EXPO_PUBLIC_MAIL_INBOX_PORT ?? DEV_PORTS.mailInbox}`,
  };
}
