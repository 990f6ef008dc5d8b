export { ChangePasswordScreen as default } from '@/components/profile/ChangePasswordScreen';
