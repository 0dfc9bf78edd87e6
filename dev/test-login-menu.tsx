import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { DARK_COLORS, RADII, SPACING, TEXT_STYLES } from '@/constants/theme';
import { API_URL_KEY } from '@/dev/browser-adapters';
import { TEST_LOGINS } from '@/server/dev/test-logins';
import { createApiClient } from '@/services/api/ApiClient';
import { ApiError, getErrorMessage } from '@/services/api/ApiErrors';
import type { Adapters } from '@/services/device/Adapters';

const PATH_POLL_INTERVAL_MS = 200;

/** Goes through the real code flow, reading the code that the development SMTP server received. */
async function signInAs({ apiUrl, tokenStore }: Adapters, email: string): Promise<void> {
  const api = createApiClient({ apiUrl });
  await api.post('/auth/code', { body: { email } });
  const codeResponse = await fetch(`${apiUrl}/dev/sign-in-codes/${email}`);
  if (!codeResponse.ok) throw new ApiError(codeResponse.status, await codeResponse.json());
  const { code } = (await codeResponse.json()) as { code: string };
  const { token, userId } = await api.post('/auth/verify', { body: { email, code } });
  await tokenStore.writeSession({ token, userId });
  location.assign('/');
}

// The menu sits outside the router, and the History API has no event for pushState.
function usePagePath(): string {
  const [path, setPath] = useState(location.pathname);
  useEffect(() => {
    const timer = setInterval(() => setPath(location.pathname), PATH_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return path;
}

/** One-tap logins over Welcome. Browser tests see the menu only with ?test-logins in the URL. */
export function TestLoginMenu({ adapters }: { adapters: Adapters }) {
  const [error, setError] = useState<unknown>(null);
  const [isEnabled] = useState(
    () => localStorage.getItem(API_URL_KEY) === null || location.search.includes('test-logins'),
  );
  if (usePagePath() !== '/welcome' || !isEnabled) return null;

  return (
    <View style={styles.menu}>
      <Text style={styles.title}>
        {error ? getErrorMessage(error) : 'Test logins, with sample data'}
      </Text>
      <View style={styles.logins}>
        {TEST_LOGINS.map(({ label, email }) => (
          <Pressable
            key={email}
            role="button"
            onPress={() => void signInAs(adapters, email).catch(setError)}
            style={styles.login}
          >
            <Text style={styles.label}>{label}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', top: 68, left: SPACING.xxl, right: SPACING.md, gap: SPACING.sm },
  title: { ...TEXT_STYLES.caption, color: DARK_COLORS.textPrimary },
  logins: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  login: {
    padding: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: `${DARK_COLORS.background}CC`,
  },
  label: { ...TEXT_STYLES.smallLabel, color: DARK_COLORS.accent },
});
