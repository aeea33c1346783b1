-- When a process last said that it is still running a job.
create table job_heartbeats (
  job_id bigint primary key,
  beat_at timestamptz not null
);
