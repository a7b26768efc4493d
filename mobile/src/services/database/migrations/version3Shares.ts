const departuresIn = (row: string, from = '') => `replace into departures
  select ${row}.id, coalesce(${row}.shareProvince, ${row}.unconfirmedShare ->> 'province'),
    ${row}.shareRemoteId, ${row}.unconfirmedShare ${from}
  where ${row}.shareState = 'sent' or ${row}.unconfirmedShare is not null;`;

export const VERSION_3_SHARES = `
create table departures (
  id text primary key,
  shareProvince text,
  shareRemoteId text,
  unconfirmedShare text
) strict, without rowid;
${departuresIn('millings', 'from millings')}
create trigger departureAdded after insert on millings begin
  ${departuresIn('new')}
end;
create trigger departureChanged after update of shareState, unconfirmedShare on millings begin
  delete from departures where id = new.id;
  ${departuresIn('new')}
end;

create table backupsMade (createdAt text primary key) strict, without rowid;
`;
