INSERT INTO `stored_values` (`name`, `json`)
SELECT 'diary.count', count(*) FROM `entries` WHERE `deleted` = 0;
