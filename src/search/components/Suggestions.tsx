import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Beach, findBeach } from '@/catalog/beaches';
import { clearRecentBeaches } from '@/preferences/actions';
import { useUserData } from '@/preferences/store';
import { ListSection } from '@/ui/ListSection';
import { TextButton } from '@/ui/TextButton';

import { BeachRow } from './BeachRow';
import { SectionHeader } from './SectionHeader';

/** One beach each from Hawaii, California, the Gulf, the Northeast, the Southeast and the Great Lakes. */
const WELL_KNOWN_BEACH_IDS = ['hi244505', 'ca735620', 'fl849899', 'ny556753', 'sc618136', 'il296528'];

function findBeaches(beachIds: readonly string[]): Beach[] {
  return beachIds.flatMap((beachId) => findBeach(beachId) ?? []);
}

/** The recently opened beaches, or well-known ones until there are any. */
export function Suggestions(): ReactNode {
  const recentBeaches = findBeaches(useUserData().recentBeachIds);
  const hasRecentBeaches = recentBeaches.length > 0;
  const beaches = hasRecentBeaches ? recentBeaches : findBeaches(WELL_KNOWN_BEACH_IDS);
  return (
    <View>
      {hasRecentBeaches ? (
        <SectionHeader
          title="Recent"
          action={<TextButton label="Clear" aria-label="Clear recent beaches" onPress={clearRecentBeaches} />}
        />
      ) : (
        <SectionHeader title="Well-known beaches" />
      )}
      <ListSection>
        {beaches.map((beach) => (
          <BeachRow key={beach.id} beach={beach} />
        ))}
      </ListSection>
    </View>
  );
}
