import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WindowContext } from '@/planner/hooks/useWindowContext';
import { findSharedWarnings, includesWarning } from '@/planner/warnings';
import type { FitWindow } from '@/planner/windows';
import { Divider } from '@/ui/Divider';
import { Row } from '@/ui/Row';
import { spacing } from '@/ui/theme';

import { WarningBadges } from './WarningBadges';
import { WindowRow, type WindowRowText } from './WindowRow';

type WindowListProps = {
  windows: FitWindow[];
  describeWindow: (window: FitWindow) => WindowRowText;
  context: WindowContext;
};

/** A warning that holds for all of `windows` heads the list. Any other is on its own windows' rows. */
export function WindowList({ windows, describeWindow, context }: WindowListProps): ReactNode {
  const sharedWarnings = findSharedWarnings(windows.map(context.listWarnings));
  return (
    <View testID="window-list">
      {sharedWarnings.length > 0 && (
        <Row style={styles.sharedWarnings}>
          <WarningBadges warnings={sharedWarnings} />
        </Row>
      )}
      {windows.map((window, index) => (
        <Fragment key={window.start}>
          {(index > 0 || sharedWarnings.length > 0) && <Divider />}
          <WindowRow
            {...describeWindow(window)}
            window={window}
            warnings={context
              .listWarnings(window)
              .filter(({ label }) => !includesWarning(sharedWarnings, label))}
            onShare={() => context.shareWindow(window)}
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ sharedWarnings: { paddingVertical: spacing.md } });
