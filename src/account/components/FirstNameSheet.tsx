import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import * as v from 'valibot';

import { describeError } from '@/account/errorMessages';
import { firstNameSchema } from '@/account/fields';
import { updateFirstName } from '@/account/session';
import { useMember } from '@/account/store';
import { Sheet } from '@/navigation/Sheet';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/TextField';

const ERROR_MESSAGES = { invalid_request: 'That name has a character we can’t show. Try typing it again.' };

export function FirstNameSheet({ onSaved }: { onSaved?: () => void }): ReactNode {
  const currentName = useMember()?.firstName;
  const [nameText, setNameText] = useState(currentName ?? '');
  const update = useMutation({ mutationFn: () => updateFirstName(v.parse(firstNameSchema, nameText)) });

  function submitName(): void {
    if (!update.isPending) update.mutate(undefined, { onSuccess: onSaved });
  }

  return (
    <Sheet title={currentName ? 'Change your name' : 'What should we call you?'}>
      <TextField
        label="First name"
        hint="Shown with your visibility reports. Your email never is."
        error={update.isError ? describeError(update.error, ERROR_MESSAGES) : undefined}
        value={nameText}
        onChangeText={(text) => {
          setNameText(text);
          if (update.isError) update.reset();
        }}
        onSubmitEditing={submitName}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        autoFocus
      />
      <Button label={currentName ? 'Save' : 'Continue'} isBusy={update.isPending} onPress={submitName} />
    </Sheet>
  );
}
