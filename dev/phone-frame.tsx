import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DARK_COLORS, RADII, SPACING } from '@/constants/theme';

const PHONE_SIZE = { width: 390, height: 844 };
const MAX_PHONE_WIDTH = 500;
const URL_POLL_INTERVAL_MS = 200;

export function isDesktopWindow(): boolean {
  return window.innerWidth > MAX_PHONE_WIDTH;
}

/** Runs the preview in an iframe, so that modals and window measurements also get a phone's size. */
export function PhoneFrame() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [initialUrl] = useState(location.href);

  // The address bar follows the frame, so a reload returns to the same screen.
  useEffect(() => {
    const timer = setInterval(() => {
      const frameUrl = frameRef.current?.contentWindow?.location.href;
      if (frameUrl?.startsWith(location.origin) && frameUrl !== location.href)
        history.replaceState(null, '', frameUrl);
    }, URL_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View style={styles.page}>
      <iframe
        ref={frameRef}
        title="Housewarm"
        src={initialUrl}
        style={{ ...PHONE_SIZE, maxHeight: '100%', border: 0, borderRadius: RADII.sheet }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: DARK_COLORS.surfaceMuted,
  },
});
