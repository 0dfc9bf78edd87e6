import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import tableWindowImage from '@/assets/images/table-window.webp';
import { AttendeeCodeText } from '@/components/live-event/attendee-code-text';
import { RoundCountdown } from '@/components/live-event/round-countdown';
import { ARTWORK_WIDTH, ScaledArtwork } from '@/components/live-event/scaled-artwork';
import { WindowText } from '@/components/live-event/window-artwork';
import { Column } from '@/components/ui/layout';
import type { Round } from '@/types/api.generated';

const ARTWORK_HEIGHT = 204;

export function TableArtwork({ round, tableNumber }: { round: Round; tableNumber: number }) {
  return (
    <ScaledArtwork height={ARTWORK_HEIGHT}>
      <Image source={tableWindowImage} accessibilityLabel="" style={styles.image} />
      <Column justify="center" style={styles.pane}>
        <WindowText label="Table" value={String(tableNumber)} valueVariant="tableNumber" />
      </Column>
      <Column gap="sm" style={styles.countdown}>
        <RoundCountdown round={round} />
        <AttendeeCodeText />
      </Column>
    </ScaledArtwork>
  );
}

// These offsets follow assets/artwork/table-window.svg.
const styles = StyleSheet.create({
  image: { position: 'absolute', top: -16, width: ARTWORK_WIDTH, height: 250 },
  pane: { position: 'absolute', top: 62, left: 34, width: 132, height: 124 },
  countdown: { position: 'absolute', top: 64, left: 208, width: 170 },
});
