-- Run once, as a PostgreSQL superuser. Then give both roles a password with \password.

-- Runs migrations and backups.
CREATE ROLE doorstep_owner LOGIN;
-- Runs Daphne and Celery. grant-privileges.sql gives it access to the tables.
CREATE ROLE doorstep_app LOGIN;

CREATE DATABASE doorstep OWNER doorstep_owner ENCODING 'UTF8' TEMPLATE template0;
REVOKE ALL ON DATABASE doorstep FROM PUBLIC;
GRANT CONNECT ON DATABASE doorstep TO doorstep_app;
