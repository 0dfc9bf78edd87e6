-- A ban, and its reversal, cover every account whose address differs only in its plus tag.
-- BETWEEN lets the index on email find them, since '+' sorts before '@'.
CREATE TRIGGER users_ban_change_covers_mailbox AFTER UPDATE OF is_banned ON users
WHEN NEW.is_banned <> OLD.is_banned AND NEW.email NOT LIKE '+%'
BEGIN
  UPDATE users SET is_banned = NEW.is_banned
  FROM (
    SELECT
      substr(NEW.email, 1, instr(replace(NEW.email, '+', '@'), '@') - 1) AS local_part,
      substr(NEW.email, instr(NEW.email, '@')) AS domain_suffix
  )
  WHERE is_banned <> NEW.is_banned AND deleted = 0
    AND email BETWEEN local_part || '+' AND local_part || domain_suffix
    AND substr(email, length(local_part) + 1, 1) IN ('+', '@')
    AND substr(email, instr(email, '@')) = domain_suffix;
END;
