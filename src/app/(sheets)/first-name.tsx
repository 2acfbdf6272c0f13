export { ChangeNameSheet as default } from '@/account/components/ChangeNameSheet';
