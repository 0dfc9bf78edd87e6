import { Icon } from '@/components/ui/icon';
import { layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { ROLE_LABELS } from '@/constants/profile-labels';
import type { VisibleProfileFields } from '@/server/src/shared/profile-fields';
import { formatRent } from '@/utils/format-profile';

export function RoleLabel({ profile }: { profile: VisibleProfileFields }) {
  if (profile.role === 'seeker') {
    return (
      <Text variant="footnote" color="textSecondary">
        {ROLE_LABELS.seeker}
      </Text>
    );
  }
  const rent = formatRent(profile);
  return (
    <Row gap="xs">
      <Icon name="key" size={13} color="personAccent" />
      <Text variant="smallLabel" color="personAccent" style={layoutStyles.shrink}>
        {rent ? `${ROLE_LABELS.holder} · ${rent}` : ROLE_LABELS.holder}
      </Text>
    </Row>
  );
}
