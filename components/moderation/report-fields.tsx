import { useController, useWatch } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Chip } from '@/components/ui/chip';
import { FormTextField } from '@/components/ui/form-text-field';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { ReportForm } from '@/hooks/moderation/use-report-form';
import { getMaxDetailsLength, requiresDetails } from '@/utils/moderation/report-form';
import { formatTextLength } from '@/utils/text/text-length';

type ReportFieldsProps = {
  control: ReportForm['control'];
  presetReasons: string[];
  privacyNote: string;
};

export function ReportFields({ control, presetReasons, privacyNote }: ReportFieldsProps) {
  const {
    field: { value: presetReason, onChange: setQuickReason },
  } = useController({ control, name: 'presetReason', rules: { deps: 'details' } });
  const details = useWatch({ control, name: 'details' });
  // On a small phone, only the text field fits between the sheet's title and the keyboard.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const lengthHint = formatTextLength(details, getMaxDetailsLength(presetReason));

  return (
    <>
      {!isKeyboardVisible && (
        <>
          <Text color="textSecondary">{privacyNote}</Text>
          <Row role="radiogroup" aria-label="Reason" gap="md" wraps>
            {presetReasons.map((reason) => (
              <Chip
                key={reason}
                role="radio"
                aria-checked={reason === presetReason}
                label={reason}
                isSelected={reason === presetReason}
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
        hint={requiresDetails(presetReason) ? lengthHint : `Optional · ${lengthHint}`}
        multiline
      />
    </>
  );
}
