import type { MovementBasics } from '../../hooks/cellar/useMovementForm';
import { DayField } from '../forms/DayField';
import { Revealed } from '../layout/Revealed';
import { LaterMeasurements } from './LaterMeasurements';

interface MovementDayFieldProps {
  basics: MovementBasics;
}

/** The date comes last in a form, so what a new one means is scrolled into view. */
export function MovementDayField({ basics }: MovementDayFieldProps) {
  const { date, setDate, keptBy, movement } = basics;
  const notice = <LaterMeasurements keptBy={keptBy} />;
  return (
    <>
      <DayField value={date} onChange={setDate} />
      {keptBy.length > 0 && date !== movement?.date ? <Revealed>{notice}</Revealed> : notice}
    </>
  );
}
