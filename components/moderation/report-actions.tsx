import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { ErrorNotice } from '@/components/ui/notice';
import { SPACING } from '@/constants/theme';
import type { ReportForm } from '@/hooks/moderation/use-report-form';

export function ReportActions({ form }: { form: ReportForm }) {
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

const styles = StyleSheet.create({
  actions: { paddingTop: SPACING.xs },
});
