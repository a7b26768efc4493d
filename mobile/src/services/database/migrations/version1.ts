export const VERSION_1 = `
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
