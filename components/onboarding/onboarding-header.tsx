import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SignOutDialog } from '@/components/account/sign-out-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { StepProgress } from '@/components/ui/step-progress';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { SCREEN_INSET } from '@/constants/theme';
import { useAccount } from '@/hooks/account/use-account';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useTheme } from '@/hooks/app/use-theme';
import { PROFILE_SECTIONS } from '@/utils/profile-form/profile-form-values';

function SignOutButton() {
  const { email } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextButton label="Sign out" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <SignOutDialog
          message={`You’re signed in as ${email}. Your answers so far won’t be kept.`}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function OnboardingHeader({
  stepNumber,
  isSaving,
  onBack,
}: {
  stepNumber: number;
  isSaving: boolean;
  onBack: () => void;
}) {
  const { isDark } = useTheme();
  const stepCount = PROFILE_SECTIONS.length;
  const stepLabel = `Step ${stepNumber} of ${stepCount}`;
  useAnnouncement(stepLabel);

  return (
    <Row gap="xl" style={styles.header}>
      {stepNumber === 1 ? (
        <SignOutButton />
      ) : (
        <IconButton
          icon="chevron-back"
          label="Back"
          isRepeatable
          isDisabled={isSaving}
          onPress={onBack}
        />
      )}
      <Column fills>
        <StepProgress
          stepCount={stepCount}
          stepNumber={stepNumber}
          height={6}
          trackColor={isDark ? 'borderStrong' : 'surface'}
        />
      </Column>
      <Text variant="label" maxFontSizeMultiplier={1.4}>
        {stepLabel}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: 10, paddingHorizontal: SCREEN_INSET },
});
