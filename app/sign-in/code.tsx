import { Redirect, useLocalSearchParams } from 'expo-router';

import { CodeScreen } from '@/components/sign-in/code-screen';

export default function CodeRoute() {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <CodeScreen email={email} /> : <Redirect href="/sign-in/email" />;
}
