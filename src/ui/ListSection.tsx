import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';
import { spacing } from './theme';

type ListSectionProps = { title?: string; footer?: string; children: ReactNode };

/** A grouped list: one card of rows with dividers between them. */
export function ListSection({ title, footer, children }: ListSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title && (
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.rows}>
        {Children.map(Children.toArray(children), (row, index) => (
          <Fragment>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer && (
        <Text variant="caption" color="textSecondary" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
  rows: { paddingVertical: spacing.xs, gap: 0 },
  footer: { paddingHorizontal: spacing.xs },
});
