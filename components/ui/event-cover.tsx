import { Image, type ImageProps } from 'expo-image';

import cover0 from '@/assets/images/event-cover-0.webp';
import cover1 from '@/assets/images/event-cover-1.webp';
import cover2 from '@/assets/images/event-cover-2.webp';
import cover3 from '@/assets/images/event-cover-3.webp';
import { getCoverIndex } from '@/server/src/shared/event-cover';

const COVERS = [cover0, cover1, cover2, cover3] as const;

/** A narrow crop at this contentPosition keeps the artwork's moon whole. */
export const THUMBNAIL_POSITION = { left: '85%' };

export function EventCover({
  eventId,
  ...imageProps
}: { eventId: string } & Pick<ImageProps, 'style' | 'contentPosition'>) {
  return <Image source={COVERS[getCoverIndex(eventId)]} accessibilityLabel="" {...imageProps} />;
}
