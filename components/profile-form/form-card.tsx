import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';

type FormCardProps = PropsWithChildren<{
  ref?: Ref<View>;
  title: string;
  icon: IconName;
  description?: string;
  trailing?: ReactNode;
}>;

export function FormCard({ ref, title, icon, description, trailing, children }: FormCardProps) {
  return (
    <View ref={ref}>
      <Card style={styles.card}>
        <Row gap="md">
          <IconTile icon={icon} tone="accent" size={32} />
          <Text
            role="heading"
            variant="title3"
            maxFontSizeMultiplier={1.5}
            style={layoutStyles.fill}
          >
            {title}
          </Text>
          {trailing}
        </Row>
        {description ? (
          <Text variant="footnote" color="textSecondary">
            {description}
          </Text>
        ) : null}
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
});
