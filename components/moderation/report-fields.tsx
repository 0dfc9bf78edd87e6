import { useController, useWatch } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Chip } from '@/components/ui/chip';
import { FormTextField } from '@/components/ui/form-text-field';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { ReportForm } from '@/hooks/moderation/use-report-form';
import { getMaxDetailsLength, QUICK_REASONS, requiresDetails } from '@/utils/report-form';
import { formatTextLength } from '@/utils/text-length';

type ReportFieldsProps = { control: ReportForm['control']; firstName: string };

export function ReportFields({ control, firstName }: ReportFieldsProps) {
  const {
    field: { value: quickReason, onChange: setQuickReason },
  } = useController({ control, name: 'quickReason', rules: { deps: 'details' } });
  const details = useWatch({ control, name: 'details' });
  // On a small phone, only the text field fits between the sheet's title and the keyboard.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const lengthHint = formatTextLength(details, getMaxDetailsLength(quickReason));

  return (
    <>
      {!isKeyboardVisible && (
        <>
          <Text color="textSecondary">{firstName} won’t be told about your report.</Text>
          <Row role="radiogroup" aria-label="Reason" gap="md" wraps>
            {QUICK_REASONS.map((reason) => (
              <Chip
                key={reason}
                role="radio"
                aria-checked={reason === quickReason}
                label={reason}
                isSelected={reason === quickReason}
                onPress={() => setQuickReason(reason)}
              />
            ))}
          </Row>
        </>
      )}
      <FormTextField
        control={control}
        name="details"
        label="What happened?"
        hint={requiresDetails(quickReason) ? lengthHint : `Optional · ${lengthHint}`}
        multiline
      />
    </>
  );
}
