export { SignUpScreen as default } from '@/components/signIn/SignUpScreen';
