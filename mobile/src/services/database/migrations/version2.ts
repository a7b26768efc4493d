/** The earliest inflow since a place last stood empty, with its postings taken in this order. */
const fillStartBy = (order: string) => `(
  select min(date) from (
    select date, changeCl, turn, max(case when level <= 0 then turn else 0 end) over () as emptyAt
    from (
      select date, changeCl, row_number() over inOrder as turn, sum(changeCl) over inOrder as level
      from postings where place = balances.place
      window inOrder as (order by ${order} rows unbounded preceding)
    )
  ) where turn > emptyAt and changeCl > 0)`;

/**
 * A fill starts on the later of two days, because records are entered late. By order of entry, a
 * milling saved a day late is a new fill; by date, so is one saved before the old oil's move out.
 */
const SET_FILL_START_V2 = `update balances set filledSince = max(${fillStartBy('seq')}, ${fillStartBy('date, seq')})`;

export const VERSION_2 = `
alter table millings add column yieldBasis text;
alter table millings add column oilIs text not null default 'all';
alter table millings add column picking text;
alter table millings add column oilPrice text;
alter table millings add column oilPriceUnit text not null default 'L';
alter table millings add column unconfirmedShare text;
alter table millings add column shareRefusal text;

-- Version 1 did not note whether a pending share had left.
update millings set unconfirmedShare = printf(
  '{"province":"%s","date":"%s","season":"%s","olivesKg":%s,"oilKg":%s}',
  shareProvince, date, seasonId, olivesKg, oilKg
) where shareState = 'pending';

create table waitingLoads (
  id text primary key,
  date text not null,
  millName text not null,
  olivesKg text not null,
  oilUnit text not null,
  yieldBasis text,
  oilIs text not null,
  feeBasis text not null,
  millFee text,
  minimumFee text,
  millSharePercent text,
  picking text,
  transport text,
  otherCosts text,
  oilPrice text,
  oilPriceUnit text not null,
  currency text not null,
  notes text not null,
  photoName text unique,
  containerId text references containers,
  share integer not null,
  createdAt text not null,
  updatedAt text not null
) strict;
create trigger loadPhotoAttached after insert on waitingLoads begin
  delete from loosePhotos where name = new.photoName;
end;
create trigger loadPhotoDetached after delete on waitingLoads begin
  insert into loosePhotos select old.photoName where old.photoName is not null;
end;

create index movementsByDate on movements (date);
create index handOutsByDate on movements (date) where kind in ('give', 'sale');
create index movementsByRecipient on movements (recipient, date) where recipient is not null;
${SET_FILL_START_V2} where place != '';

update preferences set json = replace(replace(replace(replace(json,
  '"olives":', '"olivesKg":'), '"oil":', '"oilAmount":'), '"unit":', '"oilUnit":'), '"other":', '"otherCosts":')
where key in ('calculatorDraft', 'parkedForm');

-- Version 1 could leave a form parked after its milling was saved, or deleted.
delete from preferences where key = 'parkedForm' and (instr(json, '"origin":"edit"') > 0) !=
  exists (select 1 from millings where instr(json, '"id":"' || id || '"') > 0);

update preferences set key = 'backupHandedOverOn' where key = 'lastBackupOn';
insert or replace into preferences select 'unsavedSince', '"' || day || '"' from (
  select substr(updatedAt, 1, 10) as day from millings
  union select date from movements
  union select addedOn from containers
) where '"' || day || '"' > coalesce((select json from preferences where key = 'backupHandedOverOn'), '')
order by day limit 1;
`;
