import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ScreenHeader } from '@/navigation/HeaderTitle';
import { CREDIT_GROUPS } from '@/settings/credits';
import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { ListRow } from '@/ui/ListRow';
import { ListSection } from '@/ui/ListSection';
import { openWebPage } from '@/ui/openWebPage';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

export function CreditsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Data credits" />
      <Text color="textSecondary" style={styles.introduction}>
        Seaward is built on public data. None of these sources endorses the app.
      </Text>
      {CREDIT_GROUPS.map(({ title, credits }) => (
        <ListSection key={title} title={title}>
          {credits.map(({ name, detail, url }) => (
            <ListRow
              key={name}
              role="link"
              title={name}
              subtitle={detail}
              accessory={<Icon symbol={icons.externalLink} size={16} />}
              onPress={() => openWebPage(url)}
            />
          ))}
        </ListSection>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { paddingHorizontal: spacing.xs } });
