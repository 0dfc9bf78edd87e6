import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { FinishSearchSheet } from '@/components/search-status/finish-search-sheet';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { ErrorNotice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useOwnProfile, useOwnProfileQuery } from '@/hooks/account/use-own-profile';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useToday } from '@/hooks/app/use-current-time';
import { useRefetchOnFocus } from '@/hooks/app/use-refetch-on-focus';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { usePrivacyQuery } from '@/hooks/privacy/use-privacy';
import {
  usePendingSearchStatus,
  useSetSearchStatus,
} from '@/hooks/search-status/use-search-status';
import type { SearchStatus } from '@/server/src/shared/search-status';
import { describeSearchStatus, type StatusAction } from '@/utils/search-status/status-description';

export function SearchStatusCard() {
  const navigation = useStackNavigation();
  const { playHaptic } = useAdapters();
  const isCompactLayout = useIsCompactLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate, reset, error, isSuccess } = useSetSearchStatus();
  const pendingStatus = usePendingSearchStatus();
  const { icon, tone, title, message, actions } = describeSearchStatus(useOwnProfile(), {
    today: useToday(),
    timeZone: useClockSettings().timeZone,
    showOnMap: usePrivacyQuery().data?.showOnMap ?? false,
  });
  // The server or another phone can change the status while Me stays mounted.
  useRefetchOnFocus(useOwnProfileQuery());
  useAnnouncement(isSuccess ? title : undefined);

  function openSheet() {
    reset();
    setIsSheetOpen(true);
  }

  function finishSearch(cancelledRsvpEventIds: string[]) {
    function onSuccess() {
      playHaptic('success');
      setIsSheetOpen(false);
    }
    mutate({ searchStatus: 'found', cancelledRsvpEventIds }, { onSuccess });
  }

  function getWriteProps(searchStatus: SearchStatus) {
    return {
      isLoading: pendingStatus === searchStatus,
      isDisabled: pendingStatus !== undefined && pendingStatus !== searchStatus,
      onPress: () => mutate({ searchStatus }),
    };
  }

  const buttonsByAction: Record<StatusAction, ButtonProps> = {
    finish: {
      label: 'I found someone',
      icon: 'home',
      ...getWriteProps('found'),
      onPress: openSheet,
    },
    pause: { label: 'Pause', icon: 'pause', ...getWriteProps('paused') },
    resume: { label: 'Resume', icon: 'play', ...getWriteProps('active') },
    restart: { label: 'Start looking again', icon: 'search', ...getWriteProps('active') },
    editDates: {
      label: 'New dates',
      icon: 'calendar',
      onPress: () => navigation.navigate('EditProfile', { section: 'housing' }),
    },
  };

  return (
    <Card style={styles.card}>
      <Row gap="lg">
        <IconTile icon={icon} tone={tone} size={40} />
        <Column fills>
          <Text role="heading" variant="title3">
            {title}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {message}
          </Text>
        </Column>
      </Row>
      <Row gap="md" wraps>
        {actions.map((action, index) => (
          <Button
            key={action}
            isCompact
            variant={index === 0 ? 'filled' : 'outlined'}
            offlineAction="change your search"
            style={index === 0 && actions.length > 2 ? styles.fullWidthButton : styles.button}
            {...buttonsByAction[action]}
            {...(isCompactLayout && { icon: undefined })}
          />
        ))}
      </Row>
      {isSheetOpen ? (
        <FinishSearchSheet
          isSaving={pendingStatus === 'found'}
          error={error}
          onConfirm={finishSearch}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : (
        <ErrorNotice error={error} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  fullWidthButton: { width: '100%' },
  button: { flexGrow: 1, maxWidth: '100%' },
});
