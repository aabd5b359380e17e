import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { MAX_TYPE_NAME_LENGTH, MAX_UNIT_LENGTH } from '@/domain/record-types/record-type';
import type { RecordTypeDraft, RecordTypeErrors } from '@/domain/record-types/record-type-draft';
import { Card } from '@/ui/card';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { FieldError, TextField } from '@/ui/text-field';

import { ColorPicker } from './color-picker';
import { EmojiPicker } from './emoji-picker';

interface TypeFieldsProps {
  draft: RecordTypeDraft;
  errors: RecordTypeErrors;
  isKindLocked: boolean;
  onChange: (changes: Partial<RecordTypeDraft>) => void;
}

export function TypeFields({ draft, errors, isKindLocked, onChange }: TypeFieldsProps): ReactElement {
  const { t } = useLingui();
  const describeLimit = (maxLength: number): string =>
    t`${plural(maxLength, { one: 'Use at most # character.', other: 'Use at most # characters.' })}`;
  const nameErrors = {
    empty: t`Enter a name.`,
    'too-long': describeLimit(MAX_TYPE_NAME_LENGTH),
    duplicate: t`You already have a type with this name.`,
  };
  const kindHints = {
    count: t`Counts how often something happens.`,
    number: t`Stores a value each time, such as a weight or a pain score.`,
  };
  return (
    <>
      <Card>
        <TextField
          label={t`Name`}
          value={draft.name}
          error={errors.name && nameErrors[errors.name]}
          returnKeyType="done"
          onChangeText={(name) => onChange({ name })}
        />
        <SegmentedControl
          label={t({ message: 'Kind', comment: 'Whether a type counts or stores numbers' })}
          options={
            [
              { value: 'count', label: t({ message: 'Count', context: 'kind of type' }) },
              { value: 'number', label: t({ message: 'Number', context: 'kind of type' }) },
            ] as const
          }
          value={draft.kind}
          disabled={isKindLocked}
          onChange={(kind) => onChange({ kind })}
        />
        <Text variant="caption" tone="secondaryText">
          {isKindLocked ? t`This can't be changed once a type has entries.` : kindHints[draft.kind]}
        </Text>
        {draft.kind === 'number' && (
          <TextField
            label={t`Unit (optional)`}
            value={draft.unit}
            error={errors.unit && describeLimit(MAX_UNIT_LENGTH)}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={(unit) => onChange({ unit })}
          />
        )}
      </Card>
      <Card
        title={t({ message: 'Marker', comment: 'The dot or emoji that stands for a type in the calendar' })}
      >
        <SegmentedControl
          options={
            [
              { value: 'color', label: t`Colour dot` },
              { value: 'emoji', label: t`Emoji` },
            ] as const
          }
          value={draft.markerKind}
          onChange={(markerKind) => onChange({ markerKind })}
        />
        {draft.markerKind === 'emoji' && (
          <>
            <FieldError message={errors.emoji && t`Choose an emoji.`} />
            <EmojiPicker value={draft.emoji} onChange={(emoji) => onChange({ emoji })} />
            <Text variant="caption" tone="secondaryText">{t`Colour for bars and charts`}</Text>
          </>
        )}
        <ColorPicker value={draft.color} onChange={(color) => onChange({ color })} />
      </Card>
    </>
  );
}
