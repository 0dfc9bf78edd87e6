import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { IconLabel } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/theme';
import { useShowErrorToast, useShowToast } from '@/hooks/app/use-show-toast';
import { useTheme } from '@/hooks/app/use-theme';
import type { Profile } from '@/types/api.generated';

export const CONTACT_ROW_HEIGHT = 48;

type ContactCopyButtonProps = { contactText: string; style?: ViewStyle };

export function ContactCopyButton({ contactText, style }: ContactCopyButtonProps) {
  const { colors } = useTheme();
  const showToast = useShowToast();
  const showErrorToast = useShowErrorToast();

  function copyContactText() {
    setStringAsync(contactText).then(() => showToast('Contact details copied.'), showErrorToast);
  }

  return (
    <Touchable
      aria-label={`Copy ${contactText}`}
      haptic="selection"
      onPress={copyContactText}
      style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
    >
      <Icon name="at" color="textSecondary" />
      <Text style={layoutStyles.fill}>{contactText}</Text>
      <Icon name="copy-outline" size={20} color="personAccent" />
    </Touchable>
  );
}

function ContactStatus({ icon, label }: IconLabel) {
  const { surfaceMuted } = useTheme().colors;
  return (
    <Row style={[styles.row, { backgroundColor: surfaceMuted, borderColor: surfaceMuted }]}>
      <Icon name={icon} color="textSecondary" />
      <Text variant="footnote" color="textSecondary" style={layoutStyles.fill}>
        {label}
      </Text>
    </Row>
  );
}

type ContactTextRowProps = { profile: Pick<Profile, 'firstName' | 'isMutual' | 'contactText'> };

/** The contactText of a followed user to copy, or the reason why there is none. */
export function ContactTextRow({ profile }: ContactTextRowProps) {
  const { firstName, isMutual, contactText } = profile;
  if (!isMutual)
    return (
      <ContactStatus icon="lock-closed-outline" label={`${firstName} hasn’t followed back yet`} />
    );
  // A follow is mutual on the phone before the response with contactText arrives.
  if (contactText === undefined)
    return <ContactStatus icon="lock-open-outline" label="Opening contact details…" />;
  if (contactText === '')
    return (
      <ContactStatus icon="time-outline" label={`${firstName} hasn’t shared contact details yet`} />
    );
  return <ContactCopyButton contactText={contactText} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTACT_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
  },
});
