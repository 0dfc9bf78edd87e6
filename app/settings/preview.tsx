export { ProfilePreviewScreen as default } from '@/components/profiles/profile-preview-screen';
