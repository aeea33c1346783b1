-- A map view looks up thousands of records by id, which this does in under half the key's time.
create index on published using hash (id);

-- Without it, the first copy of someone who may see little, such as a resident, reads every row.
create index on published using gin (audiences);
