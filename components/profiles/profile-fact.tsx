import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { PRIVATE_LABEL } from '@/utils/profiles/profile-labels';

/** A small label over its value. An undefined value shows as Private. */
export function ProfileFact({ label, value }: { label: string; value: string | undefined }) {
  return (
    <View>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="label" color={value ? 'textPrimary' : 'textSecondary'}>
        {value ?? PRIVATE_LABEL}
      </Text>
    </View>
  );
}
