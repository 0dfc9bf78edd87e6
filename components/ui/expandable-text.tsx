import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';

const COLLAPSED_LINE_COUNT = 4;
// Longer text exceeds COLLAPSED_LINE_COUNT on the widest phone.
const MAX_UNCOLLAPSED_LENGTH = 300;

/** Secondary text. A long one shows its first lines, and the rest on request. */
export function ExpandableText({ text }: { text: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;

  if (isExpanded || !isLong) return <Text color="textSecondary">{text}</Text>;
  return (
    <View>
      <Text color="textSecondary" numberOfLines={COLLAPSED_LINE_COUNT}>
        {text}
      </Text>
      <TextButton label="Read more" onPress={() => setIsExpanded(true)} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: -SPACING.xs },
});
