import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';

import { describeError, formatRetryDelay } from '@/account/errorMessages';
import { countCodePoints } from '@/account/fields';
import { useMember } from '@/account/store';
import { useIsOffline } from '@/api/connection';
import type { Schemas } from '@/api/types';
import type { Beach } from '@/catalog/beaches';
import { goBack } from '@/navigation/goBack';
import { Sheet } from '@/navigation/Sheet';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { playImpactHaptic } from '@/ui/haptics';
import { icons } from '@/ui/icons';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { showToast } from '@/ui/toast';
import { useDraft } from '@/visibility/drafts';
import {
  createVisibilitySchema,
  MAX_NOTE_LENGTH,
  normalizeNote,
  noteSchema,
  VISIBILITY_UNITS,
} from '@/visibility/fields';
import { postReport } from '@/visibility/requests';

import { DistanceSuggestions } from './DistanceSuggestions';
import { UnderwaterScene } from './UnderwaterScene';

function describePostError(error: unknown): string {
  return describeError(error, {
    rate_limited: `You can report a beach once every 30 minutes. Try again ${formatRetryDelay(error)}.`,
    invalid_request: 'Your note has a character we can’t show. Try typing it again.',
  });
}

export function ReportForm({ beach }: { beach: Beach }): ReactNode {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const firstName = useMember()?.firstName;
  const { draft, updateDraft, clearDraft } = useDraft(beach.id);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const post = useMutation({
    mutationFn: (content: Schemas['VisibilityReportCreate']) => postReport(queryClient, beach.id, content),
    onSuccess() {
      setHasSubmitted(false);
      clearDraft();
      playImpactHaptic();
      showToast('Thanks! Your report is up until midnight at the beach.');
    },
  });

  const { symbol, range } = VISIBILITY_UNITS[draft.lengthUnit];
  const visibility = v.safeParse(createVisibilitySchema(draft.lengthUnit), draft.visibilityText);
  const note = v.safeParse(noteSchema, draft.noteText);

  function submitReport(): void {
    setHasSubmitted(true);
    if (!visibility.success || !note.success) return;
    // A callback passed here does not run if the user has closed the sheet meanwhile.
    post.mutate({ visibilityFt: visibility.output, note: note.output }, { onSuccess: goBack });
  }

  return (
    <Sheet title="Report visibility" subtitle={beach.name}>
      <UnderwaterScene visibilityFt={visibility.success ? visibility.output : null} />
      <TextField
        label={`Visibility (${symbol})`}
        placeholder={range}
        hint="How far you could see underwater."
        error={hasSubmitted ? visibility.issues?.[0].message : undefined}
        value={draft.visibilityText}
        onChangeText={(visibilityText) => updateDraft({ visibilityText })}
        inputMode="decimal"
        maxFontSizeMultiplier={1.5}
        style={styles.visibilityInput}
      />
      <DistanceSuggestions
        lengthUnit={draft.lengthUnit}
        visibilityText={draft.visibilityText}
        onSelect={(visibilityText) => updateDraft({ visibilityText })}
      />
      <TextField
        label="Note (optional)"
        placeholder="Where was it clearest?"
        hint={`${countCodePoints(normalizeNote(draft.noteText))} of ${MAX_NOTE_LENGTH} characters`}
        error={note.issues?.[0].message}
        value={draft.noteText}
        onChangeText={(noteText) => updateDraft({ noteText })}
        multiline
        style={styles.noteInput}
      />
      {isOffline && (
        <Banner
          icon={icons.offline}
          title="Offline"
          message="Your draft is kept. Post it once you’re back online."
        />
      )}
      {!isOffline && post.isError && (
        <Banner
          icon={icons.warning}
          tone="severe"
          title="Not posted"
          message={describePostError(post.error)}
        />
      )}
      <Button label="Post report" disabled={isOffline} isBusy={post.isPending} onPress={submitReport} />
      <Text variant="caption" color="textSecondary" style={styles.disclosure}>
        Anyone can see your report, with the name {firstName} and the time, until midnight at the beach.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  visibilityInput: { fontSize: 28, fontVariant: ['tabular-nums'] },
  noteInput: { minHeight: 96, textAlignVertical: 'top' },
  disclosure: { textAlign: 'center' },
});
