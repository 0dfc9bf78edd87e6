import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlockEffects } from '@/components/moderation/block-effects';
import { ReportActions } from '@/components/moderation/report-actions';
import { ReportFields } from '@/components/moderation/report-fields';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useShowToast } from '@/hooks/app/use-show-toast';
import { useBlockUser } from '@/hooks/moderation/use-blocks';
import { useReportForm } from '@/hooks/moderation/use-report-form';
import {
  getTargetName,
  getTargetTitle,
  type ModerationTarget,
} from '@/utils/moderation/moderation-target';
import { describeReport } from '@/utils/moderation/report-form';

const REPORT_SENT_TITLE = 'Report sent';

export type ModerationStep = 'options' | 'report' | 'reported' | 'block';
type SheetContent = Omit<ComponentProps<typeof BottomSheet>, 'onClose'>;
type ModerationSheetProps = {
  target: ModerationTarget;
  /** The sheet is closed while this is undefined. */
  step: ModerationStep | undefined;
  onStepChange: (step: ModerationStep | undefined) => void;
  /** Omit it for a target who is already blocked. */
  onBlocked?: () => void;
};

function MenuOptions({ onSelect }: { onSelect: (step: ModerationStep) => void }) {
  return (
    <View>
      <ListRow
        title="Report"
        subtitle="Tell us about a problem"
        icon="flag"
        tone="danger"
        offlineAction="send a report"
        onPress={() => onSelect('report')}
      />
      <Divider />
      <ListRow
        title="Block"
        subtitle="Stop seeing each other"
        icon="ban"
        tone="danger"
        offlineAction="block someone"
        onPress={() => onSelect('block')}
      />
    </View>
  );
}

type BlockActionsProps = {
  name: string;
  block: ReturnType<typeof useBlockUser>;
  onCancel: () => void;
};

function BlockActions({ name, block, onCancel }: BlockActionsProps) {
  return (
    <Column gap="md" style={styles.actions}>
      <ErrorNotice error={block.error} />
      <Button
        label={`Block ${name}`}
        variant="danger"
        offlineAction="block someone"
        isLoading={block.isPending}
        onPress={() => block.mutate()}
      />
      <Button label="Not now" variant="outlined" isDisabled={block.isPending} onPress={onCancel} />
    </Column>
  );
}

/** Every step shares one sheet, because iOS cannot present a modal while another is closing. */
export function ModerationSheet({ target, step, onStepChange, onBlocked }: ModerationSheetProps) {
  const showToast = useShowToast();
  const closeSheet = () => onStepChange(undefined);
  const block = useBlockUser(target.userId, () => onBlocked?.());
  // The form outlives the sheet, so closing the sheet loses no typed text.
  const reportForm = useReportForm(target, () => {
    if (onBlocked) return onStepChange('reported');
    closeSheet();
    showToast(`${REPORT_SENT_TITLE}. We’ll look into it.`);
  });
  useAnnouncement(step === 'reported' ? REPORT_SENT_TITLE : undefined);

  const name = getTargetName(target);
  const { title: reportTitle, ...reportTexts } = describeReport(target);
  const blockActions = <BlockActions name={name} block={block} onCancel={closeSheet} />;
  const contentByStep: Record<ModerationStep, SheetContent> = {
    options: { title: getTargetTitle(target), children: <MenuOptions onSelect={onStepChange} /> },
    report: {
      title: reportTitle,
      children: <ReportFields control={reportForm.control} {...reportTexts} />,
      footer: <ReportActions form={reportForm} />,
    },
    reported: {
      title: `Also block ${name}?`,
      children: (
        <>
          <Notice
            tone="success"
            icon="checkmark-circle"
            title={REPORT_SENT_TITLE}
            message="Thank you. We’ll look into it."
          />
          <BlockEffects />
        </>
      ),
      footer: blockActions,
    },
    block: { title: `Block ${name}?`, children: <BlockEffects />, footer: blockActions },
  };

  return (
    step && (
      <BottomSheet
        {...contentByStep[step]}
        isSaving={reportForm.isPending || block.isPending}
        onClose={closeSheet}
      />
    )
  );
}

const styles = StyleSheet.create({
  actions: { paddingTop: SPACING.xs },
});
