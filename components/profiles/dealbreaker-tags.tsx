import { Tag } from '@/components/ui/badge';
import { Row } from '@/components/ui/layout';
import { listDealbreakerLabels, type Requirements } from '@/utils/profiles/dealbreaker-labels';

/** Renders nothing for a profile that displays no dealbreaker. */
export function DealbreakerTags({ profile }: { profile: Requirements }) {
  const labels = listDealbreakerLabels(profile);
  if (labels.length === 0) return null;
  return (
    <Row gap="sm" wraps>
      {labels.map(({ label, icon }) => (
        <Tag key={label} label={label} icon={icon} />
      ))}
    </Row>
  );
}
