import type { PlaceId } from '@olive/core/cellar';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/routes';
import type { Cellar } from '../../services/cellarService';
import { ButtonGrid } from '../layout/ButtonGrid';
import { ActionButton } from '../ui/ActionButton';

interface MoveOilButtonsProps {
  cellar: Cellar;
  from?: PlaceId;
}

export function MoveOilButtons({ cellar, from }: MoveOilButtonsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ButtonGrid>
      {cellar.containers.length > 0 && (
        <ActionButton
          look="outlined"
          testID="transfer"
          label={t('cellar.transfer')}
          onPress={() => navigation.navigate('TransferForm', { cellar, from })}
        />
      )}
      <ActionButton
        look="outlined"
        testID="hand-out"
        label={t('cellar.handOut')}
        onPress={() => navigation.navigate('HandOutForm', { cellar, from })}
      />
      {from !== undefined && (
        <ActionButton
          look="outlined"
          testID="correct-level"
          label={t('cellar.correctLevel')}
          onPress={() => navigation.navigate('LevelForm', { cellar, from })}
        />
      )}
    </ButtonGrid>
  );
}
