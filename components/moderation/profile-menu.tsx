import { type ComponentProps, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlockEffects } from '@/components/moderation/block-effects';
import { ReportFields } from '@/components/moderation/report-fields';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useBlockUser } from '@/hooks/moderation/use-blocks';
import { type ReportForm, useReportForm } from '@/hooks/moderation/use-report-form';
import type { ProfileSummary } from '@/types/api.generated';

const REPORT_SENT_TITLE = 'Report sent';

type MenuStep = 'options' | 'report' | 'reported' | 'block';
type SheetContent = Omit<ComponentProps<typeof BottomSheet>, 'onClose'>;
type ProfileMenuProps = { profile: ProfileSummary; onBlocked: () => void };

function MenuOptions({ onSelect }: { onSelect: (step: MenuStep) => void }) {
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

function ReportActions({ form }: { form: ReportForm }) {
  return (
    <Column gap="md" style={styles.actions}>
      <ErrorNotice error={form.error} />
      <Button
        label="Send report"
        offlineAction="send a report"
        isLoading={form.isPending}
        onPress={() => void form.submitReport()}
      />
    </Column>
  );
}

function BlockActions({
  profile,
  onBlocked,
  onCancel,
}: ProfileMenuProps & { onCancel: () => void }) {
  const block = useBlockUser(profile.userId, onBlocked);
  return (
    <Column gap="md" style={styles.actions}>
      <ErrorNotice error={block.error} />
      <Button
        label={`Block ${profile.firstName}`}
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
export function ProfileMenu({ profile, onBlocked }: ProfileMenuProps) {
  const { userId, firstName } = profile;
  const [step, setStep] = useState<MenuStep | null>(null);
  // The form outlives the sheet, so closing the sheet loses no typed text.
  const reportForm = useReportForm(userId, () => setStep('reported'));
  useAnnouncement(step === 'reported' ? REPORT_SENT_TITLE : undefined);

  const closeSheet = () => setStep(null);
  const blockActions = (
    <BlockActions profile={profile} onBlocked={onBlocked} onCancel={closeSheet} />
  );
  const contentByStep: Record<MenuStep, SheetContent> = {
    options: { title: firstName, children: <MenuOptions onSelect={setStep} /> },
    report: {
      title: `Report ${firstName}`,
      children: <ReportFields control={reportForm.control} firstName={firstName} />,
      footer: <ReportActions form={reportForm} />,
    },
    reported: {
      title: `Also block ${firstName}?`,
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
    block: { title: `Block ${firstName}?`, children: <BlockEffects />, footer: blockActions },
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More options"
        onPress={() => setStep('options')}
      />
      {step && <BottomSheet {...contentByStep[step]} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingTop: SPACING.xs },
});
