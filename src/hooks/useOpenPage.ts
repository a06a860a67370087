import { Linking } from 'react-native';
import { useToast } from '../components/Toast';
import { useConfig } from '../config/ConfigContext';

export type PagePath = '/contact' | '/privacy' | '/terms';

/** Returns a function that opens one of the server's pages in the browser. */
export function useOpenPage(): (path: PagePath) => void {
  const { apiBaseUrl } = useConfig();
  const showToast = useToast();
  return path => {
    Linking.openURL(apiBaseUrl + path).catch(() =>
      showToast("Couldn't open your browser."),
    );
  };
}
