import type { StockedContainer } from '@olive/core/cellar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRacking } from '../../hooks/cellar/useRacking';
import type { Cellar } from '../../services/cellarService';
import { ButtonGrid } from '../layout/ButtonGrid';
import { TapShield } from '../layout/TapShield';
import { ActionButton } from '../ui/ActionButton';
import { FailureNotice } from '../ui/FailureNotice';

interface RackingButtonsProps {
  container: StockedContainer;
  cellar: Cellar;
}

export function RackingButtons({ container, cellar }: RackingButtonsProps) {
  const { t } = useTranslation();
  const { error, markRacked, undoMark, editLast } = useRacking(container, cellar);
  return (
    <>
      <View>
        <ButtonGrid>
          <ActionButton
            look="outlined"
            testID="mark-racked"
            label={t('cellar.markRacked')}
            onPress={markRacked}
          />
          {undoMark && (
            <ActionButton
              look="outlined"
              testID="undo-racked"
              label={t('cellar.undoRacked')}
              onPress={undoMark}
            />
          )}
          {editLast && (
            <ActionButton
              look="outlined"
              testID="edit-racking"
              label={t('cellar.editRacking')}
              onPress={editLast}
            />
          )}
        </ButtonGrid>
        {undoMark && <TapShield />}
      </View>
      <FailureNotice error={error} during="save" />
    </>
  );
}
