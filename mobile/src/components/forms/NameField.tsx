import { foldedName, TEXT_LIMITS } from '@olive/core/text';

import { Columns } from '../layout/Columns';
import { ActionButton } from '../ui/ActionButton';
import { TextField } from './TextField';

const MOST_SUGGESTIONS = 3;

interface NameFieldProps {
  id: string;
  label: string;
  value: string;
  onChange(name: string): void;
  /** The latest first. Those that hold what has been typed are offered. */
  pastNames: string[];
  suggestionTestID: string;
}

export function NameField({ pastNames, suggestionTestID, ...field }: NameFieldProps) {
  const wanted = foldedName(field.value);
  const suggestions = pastNames
    .filter((name) => name !== field.value.trim() && foldedName(name).includes(wanted))
    .slice(0, MOST_SUGGESTIONS);
  return (
    <>
      <TextField {...field} limit={TEXT_LIMITS.name} />
      {suggestions.length > 0 && (
        <Columns>
          {suggestions.map((name) => (
            <ActionButton
              key={name}
              look="outlined"
              testID={suggestionTestID}
              label={name}
              onPress={() => field.onChange(name)}
            />
          ))}
        </Columns>
      )}
    </>
  );
}
