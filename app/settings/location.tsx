export { EditLocationScreen as default } from '@/components/profile-form/edit-screens';
