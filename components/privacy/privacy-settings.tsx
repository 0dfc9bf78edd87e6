import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ContactTextSheet } from '@/components/privacy/contact-text-sheet';
import { OwnPinPreview } from '@/components/privacy/own-pin-preview';
import { VisibilityControl } from '@/components/privacy/visibility-control';
import { DiscoverabilityNotice } from '@/components/profiles/discoverability-notice';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Column } from '@/components/ui/layout';
import { ListRow, SwitchRow } from '@/components/ui/list-row';
import { ScreenScrollView } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useChangePrivacy, useUnsavedPrivacyChanges } from '@/hooks/privacy/use-privacy';
import { VISIBILITY_KEYS, type VisibilityKey } from '@/server/src/shared/redaction';
import type { Privacy } from '@/types/api.generated';
import { applyPrivacyChanges } from '@/utils/privacy/privacy';
import { VISIBILITY_KEY_LABELS } from '@/utils/privacy/privacy-labels';
import { RESTRICTED_FIELD_NOTICES } from '@/utils/profiles/dealbreaker-labels';

const OFFLINE_ACTION = 'change your privacy settings';
const NOTICES_BY_KEY: Partial<Record<VisibilityKey, string>> = RESTRICTED_FIELD_NOTICES;

export function PrivacySettings({ savedPrivacy }: { savedPrivacy: Privacy }) {
  const unsavedChanges = useUnsavedPrivacyChanges() ?? {};
  const privacy = applyPrivacyChanges(savedPrivacy, unsavedChanges);
  const changePrivacy = useChangePrivacy();
  const [isContactSheetOpen, setIsContactSheetOpen] = useState(false);

  return (
    <ScreenScrollView>
      <Card style={styles.rows}>
        <OwnPinPreview privacy={savedPrivacy} />
        <SwitchRow
          title="Show me on the map"
          subtitle="A general area and your neighborhood’s name, never your address"
          offlineAction={OFFLINE_ACTION}
          isOn={privacy.showOnMap}
          onChange={(showOnMap) => changePrivacy({ showOnMap })}
        />
        <Divider />
        <ListRow
          title="Contact for mutuals"
          subtitle={privacy.contactText || 'Add a way to reach you'}
          offlineAction={OFFLINE_ACTION}
          onPress={() => setIsContactSheetOpen(true)}
        />
      </Card>

      <Column gap="xxs" style={styles.introduction}>
        <Text role="heading" variant="title3">
          Who sees what
        </Text>
        <Text variant="footnote" color="textSecondary">
          Mutual means you follow each other. A habit someone can’t see shows as Private and earns
          half its points in their match score.
        </Text>
      </Column>
      <Card style={styles.fields}>
        {VISIBILITY_KEYS.map((key) => (
          <Fragment key={key}>
            <VisibilityControl
              label={VISIBILITY_KEY_LABELS[key].label}
              value={privacy.fieldVisibility[key]}
              isSaved={!unsavedChanges.fieldVisibility?.[key]}
              onChange={(level) => changePrivacy({ fieldVisibility: { [key]: level } })}
            />
            {NOTICES_BY_KEY[key] && privacy.fieldVisibility[key] !== 'everyone' ? (
              <DiscoverabilityNotice message={NOTICES_BY_KEY[key]} />
            ) : null}
          </Fragment>
        ))}
      </Card>
      <Text variant="footnote" color="textSecondary" align="center">
        Your first name and whether you have a room always show. Your email never does.
      </Text>
      {isContactSheetOpen && <ContactTextSheet onClose={() => setIsContactSheetOpen(false)} />}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  rows: { paddingVertical: 0 },
  introduction: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs },
  fields: { gap: SPACING.md, padding: 10 },
});
