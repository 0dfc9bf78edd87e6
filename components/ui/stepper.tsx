import { StyleSheet, View } from 'react-native';

import { Field, type FieldProps, useInputBoxStyle } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { layoutStyles } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Range } from '@/server/src/shared/limits';

type StepperProps = FieldProps & {
  value: number;
  range: Range;
  unit?: string;
  /** Defaults to value and unit. */
  valueText?: string;
  onChange: (value: number) => void;
};

export function Stepper({
  value,
  range,
  unit,
  valueText: customText,
  onChange,
  ...fieldProps
}: StepperProps) {
  const boxStyle = useInputBoxStyle({ isInvalid: Boolean(fieldProps.error) });
  const unitSuffix = unit ? ` ${unit}` : '';
  const valueText = customText ?? `${value}${unitSuffix}`;

  function renderStepButton(verb: string, icon: 'remove' | 'add', nextValue: number) {
    const isOutOfRange = nextValue < range.min || nextValue > range.max;
    return (
      <Touchable
        aria-label={`${verb} ${fieldProps.label.toLowerCase()}`}
        accessibilityValue={{ text: valueText }}
        haptic="selection"
        isRepeatable
        isDisabled={isOutOfRange}
        onPress={() => onChange(nextValue)}
        style={styles.button}
      >
        <Icon name={icon} size={20} color={isOutOfRange ? 'borderStrong' : 'textPrimary'} />
      </Touchable>
    );
  }

  return (
    <Field hint={`${range.min}–${range.max}${unitSuffix}`} {...fieldProps}>
      <View style={[boxStyle, styles.box]}>
        {renderStepButton('Decrease', 'remove', value - 1)}
        <Text variant="headline" align="center" style={layoutStyles.fill}>
          {valueText}
        </Text>
        {renderStepButton('Increase', 'add', value + 1)}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingHorizontal: 0 },
  button: { width: 46, height: 46, alignItems: 'center', justifyContent: 'center' },
});
