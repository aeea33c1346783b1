-- Without it, the first copy of someone who may see little, such as a resident, reads every row.
create index on published using gin (audiences);
