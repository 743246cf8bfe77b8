export { PaywallScreen as default } from '@/src/features/subscription';
