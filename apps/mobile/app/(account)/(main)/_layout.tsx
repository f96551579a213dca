export { MainLayout as default } from '@/root/MainLayout';
