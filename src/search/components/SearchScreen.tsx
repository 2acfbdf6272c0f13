import { useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactNode, useDeferredValue, useEffect, useEffectEvent, useState } from 'react';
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

/** Calls `onRequest` once for each navigation to /search?nearMe=1. */
function useNearMeRequest(onRequest: () => void): void {
  const isRequested = useLocalSearchParams<{ nearMe?: string }>().nearMe === '1';
  const navigation = useNavigation<{ setParams: (params: { nearMe?: string }) => void }>();
  const handleRequest = useEffectEvent(onRequest);
  useEffect(() => {
    if (!isRequested) return;
    navigation.setParams({ nearMe: undefined });
    handleRequest();
  }, [isRequested, navigation]);
}

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const { state, locate, reset } = useNearMe();

  function changeQuery(text: string): void {
    setQuery(text);
    reset();
  }

  function startNearMe(): void {
    Keyboard.dismiss();
    setQuery('');
    locate();
  }

  useNearMeRequest(startNearMe);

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
