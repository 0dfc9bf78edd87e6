export { BlockedProfilesScreen as default } from '@/components/moderation/blocked-profiles-screen';
