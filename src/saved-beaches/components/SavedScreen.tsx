import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useUserData } from '@/preferences/store';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import type { IconSymbol } from '@/ui/icons';
import { Screen } from '@/ui/Screen';
import { TabPage } from '@/ui/TabPage';
import { FLOATING_SHADOW } from '@/ui/theme';

import { NoSavedBeaches } from './NoSavedBeaches';
import { SavedList } from './SavedList';

const EDIT_ICON: IconSymbol = { ios: 'pencil', android: 'edit' };

function HeaderActions(): ReactNode {
  return (
    <>
      <Button
        label="Compare"
        variant="raised"
        size="small"
        style={{ boxShadow: FLOATING_SHADOW }}
        onPress={() => router.push('/compare')}
      />
      <IconButton icon={EDIT_ICON} label="Edit saved beaches" onPress={() => router.push('/edit-saved')} />
    </>
  );
}

export function SavedScreen(): ReactNode {
  const beachIds = useUserData().savedBeaches.map(({ beachId }) => beachId);
  if (beachIds.length === 0) {
    return (
      <TabPage title="Saved">
        <Screen testID="saved-empty">
          <NoSavedBeaches />
        </Screen>
      </TabPage>
    );
  }
  return (
    <TabPage title="Saved" actions={<HeaderActions />}>
      <SavedList beachIds={beachIds} />
    </TabPage>
  );
}
