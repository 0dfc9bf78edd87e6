import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { PRIVATE_LABEL } from '@/utils/profiles/profile-labels';

/** A small label over its value. An undefined value shows as Private. */
export function ProfileFact({ label, value }: { label: string; value: string | undefined }) {
  return (
    <View style={styles.fact}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="label" color={value ? 'textPrimary' : 'textSecondary'}>
        {value ?? PRIVATE_LABEL}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // In a wrapping row, a long amount would otherwise keep its width and overflow.
  fact: { maxWidth: '100%' },
});
