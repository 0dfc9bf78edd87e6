-- A label that an admin has edited overrides the names that the cell's users and hosts chose.
CREATE TRIGGER neighborhood_labels_update_marks_correction AFTER UPDATE OF label ON neighborhood_labels
BEGIN
  UPDATE neighborhood_labels SET is_corrected = 1 WHERE geohash5 = NEW.geohash5;
END;
