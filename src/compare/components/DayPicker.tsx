import { format, parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/planner/components/Chip';
import { spacing } from '@/ui/theme';

type DayPickerProps = {
  dates: string[];
  /** Null selects the current conditions. */
  selectedDate: string | null;
  onSelect: (date: string | null) => void;
};

export function DayPicker({ dates, selectedDate, onSelect }: DayPickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Day to compare">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {[null, ...dates].map((date) => (
          <Chip
            key={date}
            label={date === null ? 'Now' : format(parseISO(date), 'EEE')}
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
