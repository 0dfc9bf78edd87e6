import { IconFact } from '@/components/ui/icon-fact';
import { Text } from '@/components/ui/text';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import type { VisibleProfileFields } from '@/server/src/shared/profile-fields';
import { formatRent } from '@/utils/profiles/format-profile';
import { ROLE_LABELS } from '@/utils/profiles/profile-labels';

export function RoleLabel({ profile }: { profile: VisibleProfileFields }) {
  const separator = useIsCompactLayout() ? ' for ' : ' · ';
  if (profile.role === 'seeker') {
    return (
      <Text variant="footnote" color="textSecondary">
        {ROLE_LABELS.seeker}
      </Text>
    );
  }
  const rent = formatRent(profile);
  const label = rent ? ROLE_LABELS.holder + separator + rent : ROLE_LABELS.holder;
  return <IconFact icon="key" label={label} accentColor="personAccent" />;
}
