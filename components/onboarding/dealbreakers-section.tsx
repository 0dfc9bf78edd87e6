import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DealbreakerFields } from '@/components/profile-form/dealbreaker-fields';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';
import type { ProfileForm } from '@/hooks/profile-form/use-profile-form';

export function DealbreakersSection({ profileForm }: { profileForm: ProfileForm }) {
  const { form, scrollRef } = profileForm;
  const { isMotionReduced } = useTheme();
  const isSmokingAnswered = useWatch({ control: form.control, name: 'smoking' }) !== null;
  const [wasAnsweredAtMount] = useState(isSmokingAnswered);

  // smoking is the step's last required field, and this section starts below the viewport.
  const scrollToSection = useEffectEvent(() =>
    scrollRef.current?.scrollToEnd({ animated: !isMotionReduced }),
  );
  useEffect(() => {
    if (isSmokingAnswered && !wasAnsweredAtMount) scrollToSection();
  }, [isSmokingAnswered, wasAnsweredAtMount]);

  return (
    <>
      <Column gap="xxs" style={styles.introduction}>
        <Text role="heading" variant="title2">
          Any dealbreakers?
        </Text>
        <Text variant="footnote" color="textSecondary">
          Optional. They work both ways, show on your profile, and can be changed in Me.
        </Text>
      </Column>
      <DealbreakerFields control={form.control} />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: SPACING.md },
});
