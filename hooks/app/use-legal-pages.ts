import { openBrowserAsync } from 'expo-web-browser';

import { useAdapters } from '@/hooks/app/use-adapters';

export function useLegalPages() {
  const { apiUrl } = useAdapters();
  return {
    openPrivacyPolicy: () => void openBrowserAsync(`${apiUrl}/privacy`),
    openTerms: () => void openBrowserAsync(`${apiUrl}/terms`),
    openAccountDeletion: () => void openBrowserAsync(`${apiUrl}/delete-account`),
    openContactDetails: () => void openBrowserAsync(`${apiUrl}/terms#contact`),
  };
}
