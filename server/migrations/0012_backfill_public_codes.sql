-- The code comes from the random id, so that migrating a restored backup gives the same links.
UPDATE events SET public_code = substr(id, -10);
