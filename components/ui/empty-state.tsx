import { Image } from 'expo-image';
import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import emptyStateImage from '@/assets/images/empty-state.webp';
import { IconTile } from '@/components/ui/icon-tile';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { SPACING, type Tone } from '@/constants/theme';

const MIN_HEIGHT_FOR_LARGE_IMAGE = 760;

type EmptyStateProps = PropsWithChildren<{
  title: string;
  message: string;
  /** Shown in place of the illustration. */
  icon?: IconName;
  tone?: Tone;
}>;

/** Fills a screen that has nothing to show. Its children are the buttons for what to do next. */
export function EmptyState({ title, message, icon, tone = 'accent', children }: EmptyStateProps) {
  const { height } = useWindowDimensions();
  const imageWidth = height < MIN_HEIGHT_FOR_LARGE_IMAGE ? 130 : 300;

  return (
    <Column gap="xl" align="center" justify="center" style={styles.state}>
      {icon ? (
        <IconTile icon={icon} tone={tone} size={72} />
      ) : (
        <Image
          source={emptyStateImage}
          accessibilityLabel=""
          style={[styles.image, { width: imageWidth }]}
        />
      )}
      <Column gap="xs" style={styles.texts}>
        <Text role="heading" variant="title2" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      <Column gap="lg" style={styles.buttons}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: SPACING.md },
  image: { maxWidth: '100%', aspectRatio: 300 / 244 },
  texts: { width: '100%', maxWidth: 340 },
  buttons: { width: '100%', maxWidth: 300 },
});
