import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { renderSVG } from 'uqr';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useAdapters } from '@/hooks/app/use-adapters';
import { QR_CODE_OPTIONS } from '@/server/src/shared/invitation-paths';
import type { Event } from '@/types/api.generated';
import { EVENT_ACTION_LABELS } from '@/utils/events/event-labels';

type EventProps = { event: Pick<Event, 'publicUrl'> };

/** The phone draws the code from the cached event, so it needs no connection. */
export function DoorCodeSheet({ event, onClose }: EventProps & { onClose: () => void }) {
  const { keepScreenAwake } = useAdapters();
  useEffect(() => keepScreenAwake(), [keepScreenAwake]);

  return (
    <BottomSheet title={EVENT_ACTION_LABELS.showDoorCode.label} onClose={onClose}>
      <Column gap="md">
        <View accessible role="img" aria-label="QR code of the invitation" style={styles.qrCode}>
          <SvgXml xml={renderSVG(event.publicUrl, QR_CODE_OPTIONS)} width="100%" height="100%" />
        </View>
        <Text variant="headline" align="center" selectable>
          {event.publicUrl.replace(/^https?:\/\//, '')}
        </Text>
        <Text variant="footnote" color="textSecondary" align="center">
          Guests scan this with their camera to get on your list. They don’t need the app.
        </Text>
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  qrCode: {
    width: '100%',
    maxWidth: 300,
    aspectRatio: 1,
    alignSelf: 'center',
    borderRadius: 20,
    overflow: 'hidden',
  },
});
