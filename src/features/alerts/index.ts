export { AlertBanner } from './AlertBanner';
export { PermissionHint } from './PermissionHint';
