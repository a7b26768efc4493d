const VERSION_1 = `
create table preferences (key text primary key, json text not null) strict, without rowid;

create table containers (
  id text primary key,
  name text not null,
  type text not null,
  capacityCl integer not null,
  rackIntervalDays integer,
  addedOn text not null,
  markedRackedOn text,
  archived integer not null
) strict;

create table millings (
  id text primary key,
  date text not null,
  millName text not null,
  olivesKg text not null,
  oilAmount text not null,
  oilUnit text not null,
  feeBasis text not null,
  millFee text,
  minimumFee text,
  transport text,
  otherCosts text,
  millSharePercent text,
  currency text not null,
  notes text not null,
  photoName text unique,
  containerId text references containers,
  shareState text not null,
  shareProvince text,
  shareRemoteId text,
  createdAt text not null,
  updatedAt text not null,
  seasonId text not null,
  oilKg text not null,
  oilL text not null,
  olivesScaled integer not null,
  oilScaled integer not null
) strict;
create index millingsBySeason on millings (seasonId, olivesScaled, oilScaled);
create index millingsByMill on millings (millName, date);
create index millingsByShareState on millings (shareState);
create index millingsByContainer on millings (containerId);

create table movements (
  seq integer primary key,
  id text not null unique,
  date text not null,
  kind text not null,
  fromContainerId text references containers,
  toContainerId text references containers,
  amountCl integer not null,
  lossCl integer not null,
  recipient text,
  pricePerL text,
  currency text,
  millingId text unique references millings,
  isRacking integer not null
) strict;
create index movementsBySource on movements (fromContainerId);
create index movementsByDestination on movements (toContainerId, isRacking, date);

create table postings (
  place text not null,
  seq integer not null references movements on delete cascade,
  date text not null,
  changeCl integer not null,
  primary key (place, seq)
) strict, without rowid;
create index postingsByMovement on postings (seq);
create index postingsByDate on postings (place, date, seq);

create table balances (
  place text primary key,
  balanceCl integer not null,
  filledSince text
) strict, without rowid;
create trigger postingAdded after insert on postings begin
  insert into balances (place, balanceCl) values (new.place, new.changeCl)
  on conflict (place) do update set balanceCl = balanceCl + new.changeCl;
end;
create trigger postingRemoved after delete on postings begin
  update balances set balanceCl = balanceCl - old.changeCl where place = old.place;
end;

create table loosePhotos (name text primary key) strict, without rowid;
create trigger photoAttached after insert on millings begin
  delete from loosePhotos where name = new.photoName;
end;
create trigger photoChanged after update of photoName on millings begin
  insert into loosePhotos select old.photoName where old.photoName is not null;
  delete from loosePhotos where name = new.photoName;
end;
create trigger photoDetached after delete on millings begin
  insert into loosePhotos select old.photoName where old.photoName is not null;
end;

create table areaStats (
  province text not null,
  seasonId text not null,
  count integer not null,
  median real,
  q1 real,
  q3 real,
  fetchedOn text not null,
  primary key (province, seasonId)
) strict, without rowid;
`;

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
export const SET_FILL_START_V2 = `update balances set filledSince = max(${fillStartBy('seq')}, ${fillStartBy('date, seq')})`;

const VERSION_2 = `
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

/** Step N takes the database to version N. A released step never changes: add another. */
export const MIGRATIONS: readonly string[] = [VERSION_1, VERSION_2];
