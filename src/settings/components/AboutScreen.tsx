import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '@/navigation/HeaderTitle';
import { NON_SAFETY_NOTICE } from '@/readings/ReadingsFooter';
import { Banner } from '@/ui/Banner';
import { icons } from '@/ui/icons';
import { ListRow } from '@/ui/ListRow';
import { ListSection } from '@/ui/ListSection';
import { Screen } from '@/ui/Screen';
import { SeaIllustration } from '@/ui/SeaIllustration';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

const SECTIONS = {
  'Reading the numbers': {
    Observed: 'Measured by a buoy or station, or reported by someone in the water. Stale after 6 hours.',
    Modeled: 'Computed by a forecast model or estimated from satellites. Stale after 24 hours.',
    Predicted: 'Tides worked out from the sun and moon. Weather can shift the real water level.',
    'Not known': 'No source has a value. Seaward never guesses, and an unknown hour never fits.',
  },
  Privacy: {
    'Your location': 'Used once when you tap Near me. It never leaves your phone and is not kept.',
    'Without an account':
      'Saved beaches and limits stay on this phone. The server sees which beaches are requested, and your network address.',
    'With an account':
      'The server keeps your email, first name, saved beaches, settings, reports and this phone’s notification address. Deleting your account removes them all.',
    'Visibility reports': 'Anyone can read them, with your first name, until midnight at the beach.',
    'Marine life photos': 'They load straight from iNaturalist’s photo hosts.',
    'Crash reports':
      'They say where the app failed, and hold nothing you typed and no location. There are no ads and no tracking.',
  },
};

export function AboutScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="About" />
      <View style={styles.identity}>
        <SeaIllustration size={96} />
        <Text variant="value" style={styles.name}>
          Seaward
        </Text>
        <Text color="textSecondary">Version {Constants.expoConfig?.version}</Text>
      </View>
      <Banner
        icon={icons.warning}
        title="Not a safety rating"
        message={`${NON_SAFETY_NOTICE} Water quality and closures are not covered.`}
      />
      {Object.entries(SECTIONS).map(([title, entries]) => (
        <ListSection key={title} title={title}>
          {Object.entries(entries).map(([topic, explanation]) => (
            <View key={topic} style={styles.entry}>
              <ListRow title={topic} subtitle={explanation} />
            </View>
          ))}
        </ListSection>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
  name: { marginTop: spacing.sm },
  entry: { paddingVertical: spacing.xs },
});
