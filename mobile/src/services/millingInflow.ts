import { dayOf } from '@olive/core/calendar';
import { CellarRefusal, roomIn, withFilling, type Movement } from '@olive/core/cellar';
import { editedInflow, inflowOf, type Milling } from '@olive/core/diary';

import { selectContainers } from './database/containerRows';
import { selectMovementsOf } from './database/movementRows';
import type { Database } from './database/tables';
import { forecastOf, replaceMovements, selectOutlook, type Asking } from './ledger';
import type { Services } from './services';

/** What the grower has chosen, beyond the form. */
export interface InflowChoices extends Asking {
  /** The container gets what fits, and the rest stays Unassigned. */
  fillContainer?: boolean;
  /** The oil enters the cellar today, after all that has been entered so far. */
  wentInLater?: boolean;
}

/** Puts a milling's oil in the cellar. A refusal for capacity says which ways round it would fit. */
export async function enterInflow(
  tx: Database,
  { newId, now }: Services,
  { old, milling }: { old: Milling | null; milling: Milling },
  { fillContainer, wentInLater = false, asksFirst }: InflowChoices,
) {
  const before = old ? await selectMovementsOf(tx, milling.id) : [];
  const oldInflow = before.find(({ kind }) => kind === 'milling');
  const filling = before.find(({ kind }) => kind === 'transfer');
  const inflow =
    old && oldInflow ? editedInflow(oldInflow, old, milling) : inflowOf(milling, newId());
  const basis = { before, today: dayOf(now()), asNew: wentInLater };

  async function filled() {
    const container = (await selectContainers(tx)).find(({ id }) => id === inflow.toContainerId);
    if (!container) return [inflow];
    const { heldCl } = await selectOutlook(tx, container.id, inflow, basis);
    return withFilling(inflow, roomIn(container, heldCl), filling?.id ?? newId());
  }

  // A filling keeps its litres while it keeps its container.
  const keepsFilling = !fillContainer && filling?.toContainerId === inflow.toContainerId;
  const after = keepsFilling
    ? withFilling(inflow, filling.amountCl, filling.id)
    : await (fillContainer || filling ? filled() : [inflow]);

  try {
    await replaceMovements(tx, { ...basis, after }, { asksFirst });
  } catch (error) {
    if (!(error instanceof CellarRefusal) || error.obstacle.kind !== 'overCapacity') throw error;
    const fits = async (movements: Movement[], asNew = wentInLater) =>
      !(await forecastOf(tx, { ...basis, after: movements, asNew })).obstacle;
    const split = await filled();
    const asToday = after.map((movement) => ({ ...movement, date: basis.today }));
    const remedies = {
      fillCl: split[1] && (await fits(split)) ? split[1].amountCl : null,
      leaveUnassigned: await fits([{ ...inflow, toContainerId: null }]),
      enterToday: inflow.date < basis.today && (await fits(asToday, true)),
      wentInLater,
    };
    throw new CellarRefusal({ ...error.obstacle, remedies });
  }
}
