import { StyleSheet } from 'react-native';

import { TableTile } from '@/components/live-event/table-tile';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { RowGroup, SwitchRow } from '@/components/ui/list-row';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useCanPick } from '@/hooks/live-event/use-can-pick';
import { usePickSwitch } from '@/hooks/live-event/use-pick-switch';
import type { Event, OwnTable, ProfileSummary, Round } from '@/types/api.generated';
import { PICK_DISCLOSURE } from '@/utils/live-event/live-event-labels';

type ListProps = {
  event: Event;
  /** Omit it to offer no notes. */
  onEditNote?: (subject: ProfileSummary) => void;
};
type RowProps = ListProps & { table: OwnTable };

export function OwnTableTile({ tableNumber }: Pick<OwnTable, 'tableNumber'>) {
  if (tableNumber === null) return <IconTile icon="cafe" tone="neutral" size={36} />;
  return <TableTile tableNumber={tableNumber} />;
}

function describeTable({ roundNumber, tableNumber }: OwnTable): string {
  return `Round ${roundNumber}${tableNumber === null ? '' : ` · Table\u00a0${tableNumber}`}`;
}

function StaticRow({ table }: { table: OwnTable }) {
  return (
    <Row accessible gap="lg" style={styles.staticRow}>
      <OwnTableTile tableNumber={table.tableNumber} />
      <Column fills>
        <Text variant="headline">{table.partner?.firstName ?? 'A break'}</Text>
        <Text variant="footnote" color="textSecondary">
          {describeTable(table)}
        </Text>
      </Column>
    </Row>
  );
}

function PartnerRow(props: RowProps & { partner: NonNullable<OwnTable['partner']> }) {
  const { event, table, partner, onEditNote } = props;
  const switchProps = usePickSwitch(event, partner);

  return (
    <Row gap="md">
      <Column fills>
        {switchProps ? (
          <SwitchRow
            title={partner.firstName}
            subtitle={describeTable(table)}
            leading={<OwnTableTile tableNumber={table.tableNumber} />}
            {...switchProps}
            aria-label={`${describeTable(table)}. ${switchProps['aria-label']}`}
          />
        ) : (
          <StaticRow table={table} />
        )}
      </Column>
      {onEditNote && partner.hasProfile && (
        <IconButton
          icon="create-outline"
          label={`Private note about ${partner.firstName}`}
          onPress={() => onEditNote(partner)}
        />
      )}
    </Row>
  );
}

function TableSection({
  title,
  tables = [],
  ...rowProps
}: ListProps & { title: string; tables?: OwnTable[] }) {
  if (tables.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <RowGroup>
        {tables.map((table) =>
          table.partner ? (
            <PartnerRow
              key={table.roundNumber}
              table={table}
              partner={table.partner}
              {...rowProps}
            />
          ) : (
            <StaticRow key={table.roundNumber} table={table} />
          ),
        )}
      </RowGroup>
    </>
  );
}

/** The attendee's planned tables, and those so far, each with its Talk again switch. */
export function OwnTableList({
  round,
  isPlanFirst,
  ...listProps
}: ListProps & { round: Round; isPlanFirst?: boolean }) {
  const canPick = useCanPick(listProps.event);
  const plannedSection = <TableSection title="Planned" tables={round.nextTables} {...listProps} />;
  if (!round.startedTables?.length && !round.nextTables?.length) return null;

  return (
    <Column gap="lg">
      {canPick && (
        <Row gap="lg" style={styles.explanation}>
          <IconTile icon="chatbubble-ellipses" tone="person" />
          <Text variant="footnote" color="textSecondary" style={layoutStyles.fill}>
            <Text variant="smallLabel">Switch on to talk again. </Text>
            {`They only find out if it’s mutual. ${PICK_DISCLOSURE}.`}
          </Text>
        </Row>
      )}
      {isPlanFirst && plannedSection}
      <TableSection title="So far" tables={round.startedTables} {...listProps} />
      {!isPlanFirst && plannedSection}
    </Column>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: SPACING.xs },
  staticRow: { paddingVertical: 10 },
});
