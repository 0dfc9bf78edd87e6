import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import type { IconName } from '@/constants/icons';
import { type ColorName, SPACING, type TextVariant, type Tone } from '@/constants/theme';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useIsOffline } from '@/hooks/app/use-connectivity';

export type ListRowProps = Omit<TouchableProps, 'children'> & {
  title: string;
  titleVariant?: TextVariant;
  /** Shown beside title. */
  badge?: BadgeProps;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  tone?: Tone;
  /** Shown in place of the icon tile. */
  leading?: ReactNode;
  /** Defaults to a chevron. Pass null for none. */
  trailing?: ReactNode;
};

export function ListRow({
  title,
  titleVariant = 'headline',
  badge,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  tone = 'neutral',
  leading,
  trailing,
  style,
  ...touchableProps
}: ListRowProps) {
  return (
    <Touchable
      aria-label={[title, badge?.label, subtitle].filter(Boolean).join(', ')}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column fills>
        <Row wraps style={styles.titleLine}>
          <Text
            variant={titleVariant}
            color={tone === 'danger' ? 'danger' : 'textPrimary'}
            style={layoutStyles.shrink}
          >
            {title}
          </Text>
          {badge && <Badge {...badge} />}
        </Row>
        {subtitle ? (
          <Text variant="footnote" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing === undefined ? <Icon name="chevron-forward" color="textSecondary" /> : trailing}
    </Touchable>
  );
}

type SwitchRowProps = Omit<ListRowProps, 'onPress' | 'trailing'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch's touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { SwitchIndicator } = useAdapters();
  const isOffline = useIsOffline();
  const isUnavailable = rowProps.isDisabled || (isOffline && rowProps.offlineAction !== undefined);
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      haptic="selection"
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={[styles.indicator, isUnavailable && styles.unavailable]}>
          <SwitchIndicator isOn={isOn} />
        </View>
      }
      {...rowProps}
    />
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: 10,
  },
  titleLine: { columnGap: SPACING.md },
  indicator: { pointerEvents: 'none' },
  unavailable: { opacity: 0.45 },
  group: { paddingVertical: 0 },
});
