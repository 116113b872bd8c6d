import { useEffect } from 'react';
import { Linking } from 'react-native';
import { openLink } from './navigationRef';

/**
 * Used instead of the container's `linking` prop, which drops a link that arrives while the
 * navigator is unmounted or the member is signed out.
 */
export function useIncomingLinks(): void {
  useEffect(() => {
    void Linking.getInitialURL().then(url => url && openLink(url));
    const subscription = Linking.addEventListener('url', ({ url }) => openLink(url));
    return () => subscription.remove();
  }, []);
}
