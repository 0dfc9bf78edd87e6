import { type FieldPathByValue, useController } from 'react-hook-form';

import { type ListRowProps, SwitchRow } from '@/components/ui/list-row';
import type { ProfileControl } from '@/hooks/profile-form/use-profile-form';
import type { ProfileFormValues } from '@/utils/profile-form/profile-form-values';

type SwitchFieldProps = Omit<ListRowProps, 'onPress' | 'trailing'> & {
  control: ProfileControl;
  name: FieldPathByValue<ProfileFormValues, boolean>;
};

export function SwitchField({ control, name, ...rowProps }: SwitchFieldProps) {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  return <SwitchRow isRepeatable isOn={value} onChange={onChange} {...rowProps} />;
}
