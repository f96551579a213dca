export { AccountLayout as default } from '@/root/AccountLayout';
