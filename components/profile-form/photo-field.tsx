import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Avatar, getArchStyle } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/hooks/account/use-account';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useTheme } from '@/hooks/app/use-theme';
import type { ProfileControl } from '@/hooks/profile-form/use-profile-form';
import type { ProfilePhoto } from '@/hooks/profile-form/use-profile-photo';
import { getErrorMessage, isUploadRefused } from '@/services/api/ApiErrors';

const AVATAR_WIDTH = 68;
const ACCESS_DENIED_TITLE = 'Photo access is off';

type PhotoFieldProps = { control: ProfileControl; photo: ProfilePhoto };

/** The avatar as others will see it. */
function AvatarPreview({ control, photo: { photoUrl } }: PhotoFieldProps) {
  const { colors } = useTheme();
  const userId = useAccount().id;
  const firstName = useWatch({ control, name: 'firstName' });

  if (photoUrl || firstName.trim()) {
    return <Avatar profile={{ userId, firstName, photoUrl }} width={AVATAR_WIDTH} />;
  }
  return (
    <View style={[styles.emptyAvatar, { backgroundColor: colors.accentContainer }]}>
      <Icon name="camera" size={28} color="onAccentContainer" />
    </View>
  );
}

function PhotoNotice({ photo }: { photo: ProfilePhoto }) {
  const { openSystemSettings } = useAdapters();
  const { isAccessDenied, hasPickFailed, saveError } = photo;
  useAnnouncement(isAccessDenied ? ACCESS_DENIED_TITLE : undefined);

  if (saveError) {
    return (
      <Notice
        tone="danger"
        icon="alert-circle"
        title="Your photo change wasn’t saved"
        message={getErrorMessage(saveError)}
        action={
          isUploadRefused(saveError) ? undefined : { label: 'Retry', onPress: photo.retrySave }
        }
      />
    );
  }
  if (hasPickFailed) {
    return (
      <Notice
        tone="danger"
        icon="alert-circle"
        title="We couldn’t open that photo"
        message="Try again, or choose another."
      />
    );
  }
  if (!isAccessDenied) return null;
  return (
    <Notice
      tone="accent"
      icon="images"
      title={ACCESS_DENIED_TITLE}
      message="You can continue without a photo."
      action={{ label: 'Settings', onPress: () => void openSystemSettings() }}
    />
  );
}

export function PhotoField({ control, photo }: PhotoFieldProps) {
  const hasPhoto = photo.photoUrl !== null;
  const idleLabel = hasPhoto ? 'Change' : 'Add a photo';

  return (
    <>
      <Row gap="xl">
        <AvatarPreview control={control} photo={photo} />
        <Column fills gap="sm">
          <Row wraps style={styles.buttons}>
            <Button
              isCompact
              variant="outlined"
              label={photo.isUploading ? 'Uploading…' : idleLabel}
              aria-label={hasPhoto ? 'Change photo' : 'Add a photo'}
              icon={hasPhoto ? undefined : 'add'}
              offlineAction="upload a photo"
              isLoading={photo.isBusy}
              onPress={photo.choosePhoto}
            />
            {hasPhoto && !photo.isBusy && (
              <TextButton
                label="Remove"
                aria-label="Remove photo"
                offlineAction="remove your photo"
                onPress={photo.removePhoto}
              />
            )}
          </Row>
          <Text variant="footnote" color="textSecondary">
            {hasPhoto
              ? 'Photo changes save right away.'
              : 'Optional. It helps people recognize you at an event.'}
          </Text>
        </Column>
      </Row>
      <PhotoNotice photo={photo} />
    </>
  );
}

const styles = StyleSheet.create({
  emptyAvatar: { ...getArchStyle(AVATAR_WIDTH), alignItems: 'center', justifyContent: 'center' },
  buttons: { columnGap: SPACING.xl },
});
