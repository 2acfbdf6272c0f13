export { SignInSheet as default } from '@/account/components/SignInSheet';
