import { ProgressRing } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';

export const SCORE_RING_SIZE = 56;

export function ScoreRing({ score }: { score: number }) {
  return (
    <ProgressRing
      accessible
      role="img"
      aria-label={`${score}% match`}
      fraction={score / 100}
      size={SCORE_RING_SIZE}
      strokeWidth={5}
      startColor="ringGradientStart"
      endColor="personAccent"
      trackColor="personContainer"
    >
      <Text variant={score === 100 ? 'label' : 'score'} allowFontScaling={false}>
        {score}
        <Text variant="tabLabel" allowFontScaling={false}>
          %
        </Text>
      </Text>
    </ProgressRing>
  );
}
