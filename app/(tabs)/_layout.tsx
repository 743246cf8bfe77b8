export { HomeTabs as default } from '@/src/features/home';
