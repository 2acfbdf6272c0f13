import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useDeferredValue, useState } from 'react';
import { Keyboard } from 'react-native';

import { useNearMe } from '@/search/hooks/useNearMe';
import { isSearchable } from '@/search/searchBeaches';
import { Button } from '@/ui/Button';
import { icons } from '@/ui/icons';
import { Screen } from '@/ui/Screen';
import { TabPage } from '@/ui/TabPage';

import { NearbyBeaches, NearbyBeachesSkeleton } from './NearbyBeaches';
import { NearMeNotice } from './NearMeNotice';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { Suggestions } from './Suggestions';

export function SearchScreen(): ReactNode {
  const { nearMe } = useLocalSearchParams<{ nearMe?: string }>();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const { state, locate, reset } = useNearMe();

  function changeQuery(text: string): void {
    setQuery(text);
    reset();
  }

  const startNearMe = useCallback(() => {
    Keyboard.dismiss();
    setQuery('');
    locate();
  }, [locate]);

  // A link to /search?nearMe=1 starts Near me once. The parameter can be cleared only after the screen has focus.
  useFocusEffect(
    useCallback(() => {
      if (nearMe !== '1') return;
      router.setParams({ nearMe: undefined });
      startNearMe();
    }, [nearMe, startNearMe]),
  );

  function renderContent(): ReactNode {
    if (state.status === 'locating') return <NearbyBeachesSkeleton onCancel={reset} />;
    if (state.status === 'found')
      return <NearbyBeaches nearbyBeaches={state.nearbyBeaches} onClose={reset} />;
    if (isSearchable(deferredQuery)) return <SearchResults query={deferredQuery} />;
    return (
      <Screen keyboardDismissMode="on-drag">
        <NearMeNotice status={state.status} onRetry={startNearMe} />
        <Suggestions />
      </Screen>
    );
  }

  return (
    <TabPage
      title="Search"
      actions={
        <Button
          label="Near me"
          icon={icons.nearMe}
          size="small"
          isBusy={state.status === 'locating'}
          onPress={startNearMe}
        />
      }
    >
      <SearchField query={query} onChangeQuery={changeQuery} />
      {renderContent()}
    </TabPage>
  );
}
