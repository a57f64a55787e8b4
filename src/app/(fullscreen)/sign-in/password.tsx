export { PasswordScreen as default } from '@/components/signIn/PasswordScreen';
