import { IconFact } from '@/components/ui/icon-fact';
import { Text } from '@/components/ui/text';
import { getRoleLabel, type RoleFields } from '@/utils/profiles/profile-labels';

export function RoleLabel({ profile }: { profile: RoleFields }) {
  const label = getRoleLabel(profile);
  if (profile.searchStatus === 'found')
    return <IconFact icon="checkmark-circle" label={label} accentColor="success" />;
  if (profile.role === 'holder')
    return <IconFact icon="key" label={label} accentColor="personAccent" />;
  return (
    <Text variant="footnote" color="textSecondary">
      {label}
    </Text>
  );
}
