import { TEXT_LIMITS } from '@olive/core/text';
import { useTranslation } from 'react-i18next';

import { useMillSuggestions } from '../../hooks/diary/useMillSuggestions';
import { TextField } from '../forms/TextField';
import { Columns } from '../layout/Columns';
import { ActionButton } from '../ui/ActionButton';

interface MillFieldProps {
  value: string;
  onChange(millName: string): void;
}

export function MillField({ value, onChange }: MillFieldProps) {
  const { t } = useTranslation();
  const suggestions = useMillSuggestions(value);
  return (
    <>
      <TextField
        id="millName"
        label={t('diary.mill')}
        value={value}
        onChange={onChange}
        limit={TEXT_LIMITS.name}
      />
      {suggestions.length > 0 && (
        <Columns>
          {suggestions.map((name) => (
            <ActionButton
              key={name}
              look="outlined"
              testID="mill-suggestion"
              label={name}
              onPress={() => onChange(name)}
            />
          ))}
        </Columns>
      )}
    </>
  );
}
