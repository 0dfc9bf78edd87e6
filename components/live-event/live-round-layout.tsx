import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/layout';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { StepProgress } from '@/components/ui/step-progress';
import { CARD_GAP, SPACING } from '@/constants/theme';
import type { Round } from '@/types/api.generated';

type LiveRoundLayoutProps = PropsWithChildren<{
  /** Omit it to hide the progress. */
  round?: Round;
  footer: ReactNode;
}>;

export function LiveRoundLayout({ round, footer, children }: LiveRoundLayoutProps) {
  return (
    <>
      {/* The key resets the scroll position, so that each round opens on its table number. */}
      <ScreenScrollView key={round?.roundNumber} contentContainerStyle={styles.scrollContent}>
        {round && <StepProgress stepCount={round.roundCount} stepNumber={round.roundNumber} />}
        <Column gap="lg" style={styles.content}>
          {children}
        </Column>
      </ScreenScrollView>
      <ScreenFooter style={styles.footer}>{footer}</ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  scrollContent: { gap: SPACING.xs, paddingBottom: CARD_GAP },
  content: { flexGrow: 1 },
  footer: { backgroundColor: 'transparent' },
});
