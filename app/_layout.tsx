import { preventAutoHideAsync } from 'expo-splash-screen';

// RootNavigator hides the splash screen once the session and the cache have been read.
void preventAutoHideAsync();

export { CrashScreen as ErrorBoundary } from '@/components/app/crash-screen';
export { RootLayout as default } from '@/components/app/root-layout';
