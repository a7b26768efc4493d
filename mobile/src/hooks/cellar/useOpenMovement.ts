import type { Movement, MovementKind } from '@olive/core/cellar';

import type { Cellar } from '../../services/cellarService';
import { useAppNavigation } from '../routes';

const FORMS = {
  transfer: 'TransferForm',
  give: 'HandOutForm',
  sale: 'HandOutForm',
  adjust: 'LevelForm',
} as const satisfies Record<Exclude<MovementKind, 'milling'>, string>;

/** Opens a movement to edit. A milling's inflow, and its filling, are edited through the milling. */
export function useOpenMovement() {
  const navigation = useAppNavigation();
  return (movement: Movement, cellar: Cellar) =>
    movement.kind === 'milling' || movement.fillsFor
      ? navigation.navigate('Milling', { id: movement.millingId ?? movement.fillsFor ?? '' })
      : navigation.navigate(FORMS[movement.kind], { cellar, movement });
}
