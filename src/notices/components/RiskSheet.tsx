import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Beach } from '@/catalog/beaches';
import { Sheet } from '@/navigation/Sheet';
import { getActiveNotices } from '@/notices/activeNotices';
import { useDisplayStates } from '@/notices/hooks/useDisplayStates';
import { useNotices } from '@/notices/hooks/useNotices';
import {
  COVERAGE_NOTE,
  formatRiskPeriod,
  getDefaultRiskLabel,
  RISK_COLORS,
  splitParagraphs,
} from '@/notices/presentation';
import type { RiskNotice } from '@/notices/types';
import { useNow } from '@/time/clock';
import { formatDayAndTime } from '@/time/localTime';
import { Card } from '@/ui/Card';
import { ListSection } from '@/ui/ListSection';
import { openWebPage } from '@/ui/openWebPage';
import { preventLineBreaks } from '@/ui/preventLineBreaks';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { spacing } from '@/ui/theme';

import { RiskTile } from './RiskTile';

/** Every forecast period with its sub-areas, and the agency's definitions of the levels. */
export function RiskSheet({ beach }: { beach: Beach }): ReactNode {
  const now = useNow();
  const query = useNotices(beach.id);
  const state = useDisplayStates(query).ripCurrent;
  const { risks } = getActiveNotices(query.data, now);
  const [firstRisk] = risks;
  const isUnconfirmed = state !== 'current' && state !== 'loading';
  return (
    <Sheet title={firstRisk?.label ?? getDefaultRiskLabel(beach)} subtitle={beach.name}>
      {firstRisk ? (
        <ListSection footer={isUnconfirmed ? 'Couldn’t check for a newer forecast.' : undefined}>
          {risks.map((risk) => (
            <RiskPeriodRow key={risk.id} risk={risk} timeZone={beach.timeZone} />
          ))}
        </ListSection>
      ) : (
        <Row>
          <RiskTile beach={beach} risk={undefined} state={state} query={query} />
        </Row>
      )}
      {firstRisk && firstRisk.legend !== '' && (
        <Card>
          <Text role="heading" variant="label" color="textSecondary">
            In the forecasters’ words
          </Text>
          {splitParagraphs(firstRisk.legend).map((paragraph, index) => (
            <Text key={index} selectable>
              {paragraph}
            </Text>
          ))}
        </Card>
      )}
      <View style={styles.footer}>
        <Text variant="caption" color="textSecondary">
          The forecast covers this stretch of coast, not one beach. Check lifeguards and flags.{' '}
          {COVERAGE_NOTE}
        </Text>
        <TextButton
          role="link"
          label="Rip currents on weather.gov"
          variant="captionStrong"
          onPress={() => openWebPage('https://www.weather.gov/safety/ripcurrent')}
        />
      </View>
    </Sheet>
  );
}

function RiskPeriodRow({ risk, timeZone }: { risk: RiskNotice; timeZone: string }): ReactNode {
  const now = useNow();
  const issueTime = formatDayAndTime(Date.parse(risk.issued), now, timeZone);
  return (
    <View style={styles.period}>
      <Row isSpread>
        <Text variant="heading">{formatRiskPeriod(risk, now, timeZone)}</Text>
        <Text variant="subtitle" color={RISK_COLORS[risk.severity]}>
          “{risk.headline}”
        </Text>
      </Row>
      {risk.subAreas.map(({ name, wording, level }) => (
        <Row key={name} isSpread>
          <Text style={styles.subAreaName}>{name}</Text>
          <Text variant="label" color={RISK_COLORS[level]}>
            “{wording}”
          </Text>
        </Row>
      ))}
      <Text variant="caption" color="textSecondary">
        {risk.agency} · {preventLineBreaks(`issued ${issueTime}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  period: { gap: spacing.xs, paddingVertical: spacing.md },
  subAreaName: { flex: 1, minWidth: '40%' },
  footer: { alignItems: 'flex-start', gap: spacing.sm, paddingHorizontal: spacing.xs },
});
