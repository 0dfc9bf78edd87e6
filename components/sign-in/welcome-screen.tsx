import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import logoImage from '@/assets/images/logo.png';
import heroImage from '@/assets/images/welcome-hero.webp';
import { SessionEndNotice } from '@/components/account/session-end-notice';
import { Button } from '@/components/ui/button';
import { DarkPalette } from '@/components/ui/dark-palette';
import { Column, Row } from '@/components/ui/layout';
import { FocusedStatusBar, useTopInset } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { DARK_COLORS, SPACING } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useLegalPages } from '@/hooks/app/use-legal-pages';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { MIN_AGE_YEARS } from '@/server/src/shared/limits';

export function WelcomeScreen() {
  const navigation = useStackNavigation();
  const { openPrivacyPolicy } = useLegalPages();
  const paddingTop = useTopInset() + SPACING.md;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  const pitchVariant = useIsCompactLayout() ? 'title2' : 'display';

  return (
    <DarkPalette>
      <FocusedStatusBar isOverDarkContent />
      <ScrollView
        bounces={false}
        style={styles.screen}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <View style={[styles.hero, { paddingTop }]}>
          <Image source={heroImage} accessibilityLabel="" style={StyleSheet.absoluteFill} />
          <LinearGradient
            colors={[`${DARK_COLORS.background}00`, DARK_COLORS.background]}
            style={styles.heroFade}
          />
          <Row gap="md">
            <Image source={logoImage} accessibilityLabel="" style={styles.logo} />
            <Text variant="title2" maxFontSizeMultiplier={1.3}>
              Housewarm
            </Text>
          </Row>
          <SessionEndNotice />
        </View>
        <Column gap="md" style={styles.pitch}>
          <Text role="heading" variant={pitchVariant} align="center">
            {'Meet your next\nroommate '}
            <Text variant={pitchVariant} color="accent">
              in person.
            </Text>
          </Text>
          <Text color="textSecondary" align="center">
            Ten or more people, one easy evening.
          </Text>
          <Button
            label="Sign in with email"
            icon="mail"
            onPress={() => navigation.navigate('SignInEmail')}
            style={styles.button}
          />
        </Column>
        <Row gap="xs" justify="center" wraps>
          <Text variant="footnote" color="textSecondary">
            For ages {MIN_AGE_YEARS} and over ·
          </Text>
          <TextButton
            role="link"
            label="Privacy policy"
            variant="footnote"
            color="textSecondary"
            onPress={openPrivacyPolicy}
          />
        </Row>
      </ScrollView>
    </DarkPalette>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: DARK_COLORS.background },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, minHeight: 280, gap: SPACING.xl, paddingHorizontal: SPACING.xxl },
  heroFade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 36 },
  logo: { width: 34, height: 34 },
  pitch: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.xxl },
  button: { marginTop: SPACING.xl },
});
