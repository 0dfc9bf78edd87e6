import { useWatch } from 'react-hook-form';

import { ConsentFields } from '@/components/onboarding/consent-fields';
import { DealbreakersSection } from '@/components/onboarding/dealbreakers-section';
import { OnboardingHeader } from '@/components/onboarding/onboarding-header';
import { WebRsvpNotice } from '@/components/onboarding/web-rsvp-notice';
import { GenderField } from '@/components/profile-form/gender-field';
import { SectionFields } from '@/components/profile-form/section-fields';
import { SubmitButton } from '@/components/profile-form/submit-button';
import { SwitchField } from '@/components/profile-form/switch-field';
import { FormBody } from '@/components/ui/form-body';
import { RowGroup } from '@/components/ui/list-row';
import { ErrorNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useOnboarding } from '@/hooks/onboarding/use-onboarding';
import type { ProfileSection } from '@/utils/profile-form/profile-form-values';

const SEEKER_TITLES: Record<ProfileSection, string> = {
  basics: 'Let’s start with you',
  lifestyle: 'How do you live?',
  housing: 'Your next place',
  location: 'Where are you looking?',
};
const HOLDER_TITLES = { ...SEEKER_TITLES, housing: 'Your place', location: 'Where’s your room?' };

export function OnboardingScreen() {
  const { profileForm, stepNumber, isLastStep, isSaving, completeStep, openPreviousStep } =
    useOnboarding();
  const { form, section, scrollRef, requestError } = profileForm;
  const role = useWatch({ control: form.control, name: 'role' });
  const titles = role === 'holder' ? HOLDER_TITLES : SEEKER_TITLES;

  return (
    <Screen>
      <OnboardingHeader stepNumber={stepNumber} isSaving={isSaving} onBack={openPreviousStep} />
      <FormBody
        key={section}
        scrollRef={scrollRef}
        isSaving={isSaving}
        footer={
          <>
            {isLastStep && <ErrorNotice error={requestError} />}
            <SubmitButton
              profileForm={profileForm}
              label={isLastStep ? 'Save and see my matches' : 'Continue'}
              offlineAction={isLastStep ? 'save your profile' : undefined}
              isLoading={isSaving}
              onPress={() => void completeStep()}
            />
          </>
        }
      >
        <Text role="heading" variant="title1" maxFontSizeMultiplier={1.3}>
          {titles[section]}
        </Text>
        {section === 'basics' && <WebRsvpNotice />}
        <SectionFields profileForm={profileForm} />
        {section === 'basics' && (
          <>
            <GenderField control={form.control} />
            <ConsentFields profileForm={profileForm} />
          </>
        )}
        {section === 'lifestyle' && <DealbreakersSection profileForm={profileForm} />}
        {section === 'location' && (
          <RowGroup>
            <SwitchField
              control={form.control}
              name="showOnMap"
              title="Show me on the map"
              subtitle="Shows your neighborhood’s name, and a pin for an area about 5 km wide. Never your exact spot."
            />
          </RowGroup>
        )}
      </FormBody>
    </Screen>
  );
}
