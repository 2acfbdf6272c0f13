import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Beach, findBeach, formatBeachLocation } from '@/catalog/beaches';
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '@/compare/selection';
import { ScreenHeader } from '@/navigation/HeaderTitle';
import { useUserData } from '@/preferences/store';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { playSelectionHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { ListRow } from '@/ui/ListRow';
import { ListSection } from '@/ui/ListSection';
import { Screen } from '@/ui/Screen';
import { radius, spacing, useColors } from '@/ui/theme';
import { showToast } from '@/ui/toast';

function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const { accent, textSecondary } = useColors();
  const colorStyle = isChecked
    ? { backgroundColor: accent, borderColor: accent }
    : { borderColor: textSecondary };
  return (
    <View style={[styles.checkMark, colorStyle]}>
      {isChecked && <Icon symbol={icons.check} size={16} color="onAccent" />}
    </View>
  );
}

function getButtonLabel(selectedCount: number): string {
  if (selectedCount >= MIN_COMPARED_COUNT) return `Compare ${selectedCount} beaches`;
  return selectedCount === 0 ? 'Choose at least 2' : 'Choose 1 more';
}

/** Selects two to four saved beaches. If the user has no more than that, all start selected. */
export function BeachPicker(): ReactNode {
  const insets = useSafeAreaInsets();
  const beaches = useUserData().savedBeaches.flatMap(({ beachId }) => findBeach(beachId) ?? []);
  const [selection, setSelection] = useState(beaches.length <= MAX_COMPARED_COUNT ? beaches : []);
  const selectedBeaches = beaches.filter((beach) => selection.includes(beach));

  function toggleBeach(beach: Beach): void {
    playSelectionHaptic();
    if (selectedBeaches.includes(beach)) setSelection(selectedBeaches.filter((other) => other !== beach));
    else if (selectedBeaches.length < MAX_COMPARED_COUNT) setSelection([...selectedBeaches, beach]);
    else showToast(`You can compare up to ${MAX_COMPARED_COUNT} beaches. Uncheck one first.`);
  }

  function openComparison(): void {
    router.push({
      pathname: '/compare',
      params: { beachIds: selectedBeaches.map(({ id }) => id).join(',') },
    });
  }

  if (beaches.length < MIN_COMPARED_COUNT) {
    return (
      <Screen>
        <ScreenHeader title="Compare" />
        <EmptyState
          title="Save two beaches to compare"
          message="See their water, waves, wind, tides and windows side by side."
        >
          <Button label="Search beaches" icon={icons.search} onPress={() => router.dismissTo('/search')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <>
      <Screen>
        <ScreenHeader title="Compare" subtitle="Choose 2 to 4 beaches" />
        <ListSection>
          {beaches.map((beach) => (
            <ListRow
              key={beach.id}
              role="checkbox"
              aria-checked={selectedBeaches.includes(beach)}
              title={beach.name}
              subtitle={formatBeachLocation(beach)}
              accessory={<CheckMark isChecked={selectedBeaches.includes(beach)} />}
              onPress={() => toggleBeach(beach)}
            />
          ))}
        </ListSection>
      </Screen>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
        <Button
          label={getButtonLabel(selectedBeaches.length)}
          disabled={selectedBeaches.length < MIN_COMPARED_COUNT}
          onPress={openComparison}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  checkMark: {
    width: 26,
    height: 26,
    borderWidth: 1.5,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
