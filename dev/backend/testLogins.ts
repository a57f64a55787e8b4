export interface TestLogin {
  label: string;
  email: string;
  password: string;
  isPremium: boolean;
}

/** `npm run dev` creates these accounts in the Auth emulator if they are missing. */
export const TEST_LOGINS: TestLogin[] = [
  { label: 'Free', email: 'free@example.com', password: 'test-password', isPremium: false },
  { label: 'Premium', email: 'premium@example.com', password: 'test-password', isPremium: true },
];
