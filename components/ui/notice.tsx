import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, RADII, SPACING, type Tone, TONES } from '@/constants/theme';
import { useFocusedAnnouncement } from '@/hooks/app/use-announcement';
import { useTheme } from '@/hooks/app/use-theme';
import { getErrorMessage } from '@/services/api/ApiErrors';

// Above this fontScale, an action beside a title and a message leaves them too little width.
const MAX_SIDE_ACTION_FONT_SCALE = 1.3;

type NoticeProps = {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** Puts message at the end of the title's line when both fit. */
  isInline?: boolean;
  action?: { label: string; onPress: () => void };
  trailing?: ReactNode;
};

/** An inline banner. Screen readers announce the danger and offline tones. */
export function Notice({ tone, icon, title, message, isInline, action, trailing }: NoticeProps) {
  const { colors } = useTheme();
  const { container, content } = TONES[tone];
  const isAlert = tone === 'danger' || tone === 'offline';
  useFocusedAnnouncement(isAlert ? title : undefined);
  const { fontScale } = useWindowDimensions();
  const isActionBelow = Boolean(message) && !isInline && fontScale > MAX_SIDE_ACTION_FONT_SCALE;

  return (
    <Row
      role={isAlert ? 'alert' : undefined}
      gap="md"
      style={[styles.notice, { backgroundColor: colors[container] }]}
    >
      <Icon name={icon} size={19} color={content} />
      <Column fills style={[styles.texts, isInline && styles.inlineTexts]}>
        <Text variant={isInline ? 'headline' : 'label'} color={content}>
          {title}
        </Text>
        {message ? (
          <Text variant="footnote" color={content}>
            {message}
          </Text>
        ) : null}
        {action && isActionBelow && (
          <TextButton color={content} style={styles.actionBelow} {...action} />
        )}
      </Column>
      {action && !isActionBelow && <TextButton color={content} {...action} />}
      {trailing}
    </Row>
  );
}

/** Shows a failed request inline. It renders nothing while error is null. */
export function ErrorNotice({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      title={getErrorMessage(error)}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, borderRadius: RADII.input },
  texts: { paddingVertical: 10 },
  actionBelow: { alignSelf: 'flex-start', maxWidth: '100%', marginBottom: -SPACING.sm },
  inlineTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
