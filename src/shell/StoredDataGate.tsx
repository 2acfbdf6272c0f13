import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';

import { persistUserData } from '@/preferences/store';

type LoadState = { status: 'loading' | 'loaded' } | { status: 'failed'; error: unknown };

/** Renders `children` once stored user data has loaded. A failed read goes to the error boundary. */
export function StoredDataGate({ children }: { children: ReactNode }): ReactNode {
  const [state, setState] = useState<LoadState>({ status: 'loading' });

  useEffect(() => {
    const persistence = persistUserData();
    persistence
      .then(
        () => setState({ status: 'loaded' }),
        (error: unknown) => setState({ status: 'failed', error }),
      )
      .finally(SplashScreen.hide);
    return () => {
      persistence.then((stopWriting) => stopWriting()).catch(() => undefined);
    };
  }, []);

  if (state.status === 'failed') throw state.error;
  return state.status === 'loaded' ? children : null;
}
