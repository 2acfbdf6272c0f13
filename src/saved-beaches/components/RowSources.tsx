import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Reading } from '@/conditions/readings';
import { formatOrigin } from '@/readings/Provenance';
import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

type RowSourcesProps = { waterTemp: Reading | undefined; waveHeight: Reading | undefined };

/** The kind and source of each value behind its icon. */
export function RowSources({ waterTemp, waveHeight }: RowSourcesProps): ReactNode {
  const values = [
    { name: 'Water', icon: icons.thermometer, reading: waterTemp },
    { name: 'Waves', icon: icons.waves, reading: waveHeight },
  ].flatMap(({ reading, ...value }) =>
    reading?.observedAt ? { ...value, origin: formatOrigin(reading) } : [],
  );
  if (values.length === 0) return null;
  return (
    <Row testID="row-sources" style={styles.sources}>
      {values.map(({ name, icon, origin }) => (
        <View key={name} style={styles.entry}>
          <Icon symbol={icon} size={14} />
          <Text
            variant="caption"
            color="textSecondary"
            accessibilityLabel={`${name}: ${origin}`}
            style={styles.text}
          >
            {origin}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  sources: { rowGap: 0 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 2, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
