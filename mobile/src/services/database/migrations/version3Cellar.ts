export const VERSION_3_CELLAR = `
alter table containers add column earlierMarks text not null default '';
alter table millings add column oilDate text;
alter table movements add column fillsFor text references millings;
create unique index fillingsByMilling on movements (fillsFor) where fillsFor is not null;

-- "Fill it and leave the rest" left no link. Its transfer is the one entered straight after a
-- milling into Unassigned, with the same date, that took part of its oil and filled a container.
update movements set fillsFor = filling.millingId from (
  select transfer.seq, inflow.millingId
  from (select *, lag(seq) over (order by seq) as previousSeq from movements) as transfer
  join movements as inflow on inflow.seq = transfer.previousSeq
  join (
    select place, seq, sum(changeCl) over (partition by place order by seq) as levelCl from postings
  ) as entered on entered.seq = transfer.seq and entered.place = transfer.toContainerId
  join containers on containers.id = transfer.toContainerId
  where inflow.kind = 'milling' and inflow.toContainerId is null
    and transfer.kind = 'transfer' and transfer.fromContainerId is null
    and transfer.date = inflow.date and transfer.amountCl < inflow.amountCl
    and transfer.lossCl = 0 and not transfer.isRacking and entered.levelCl = capacityCl
) as filling where movements.seq = filling.seq;
update millings set containerId = toContainerId from movements where fillsFor = millings.id;

-- A correction becomes the level that it leaves by date, so every level after it stays.
alter table postings rename to postingsV2;
drop trigger postingAdded;
drop trigger postingRemoved;
drop index postingsByMovement;
create table postings (
  place text not null,
  date text not null,
  seq integer not null references movements on delete cascade,
  measuredCl integer,
  changeCl integer not null,
  startsFill integer not null,
  primary key (place, date, seq)
) strict, without rowid;
insert into postings
select place, date, seq, case when kind = 'adjust' then levelCl end, changeCl,
  levelCl > 0 and levelCl <= changeCl
from (
  select postingsV2.*, kind,
    sum(changeCl) over (partition by place order by postingsV2.date, seq) as levelCl
  from postingsV2 join movements using (seq)
);
drop table postingsV2;
update movements set amountCl = measuredCl
from postings where postings.seq = movements.seq and measuredCl is not null;

create index postingsByMovement on postings (seq);
create index fillStarts on postings (place, date) where startsFill = 1;
alter table balances drop column filledSince;
create trigger postingAdded after insert on postings begin
  insert into balances (place, balanceCl) values (new.place, new.changeCl)
  on conflict (place) do update set balanceCl = balanceCl + new.changeCl;
end;
create trigger postingRestated after update on postings begin
  update balances set balanceCl = balanceCl + new.changeCl - old.changeCl where place = new.place;
end;
create trigger postingRemoved after delete on postings begin
  update balances set balanceCl = balanceCl - old.changeCl where place = old.place;
end;
`;
