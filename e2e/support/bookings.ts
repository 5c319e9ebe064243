import type { RunSql } from './database';

export const LONG_TITLE =
  'Betriebsverfassungsrecht für Schwerbehindertenvertretungen: Beteiligungsrechte wirksam durchsetzen';

/** Publishes the three photos and the flipchart of the demo seminar BR-1038 for `seminar`. */
export function publishDemoMedia(sql: RunSql, seminar: { id: string }) {
  return sql(
    `INSERT INTO media (seminar_id, kind, title, url, thumb_url)
     SELECT $1, kind, media.title, url, thumb_url
     FROM media JOIN seminar ON seminar.id = media.seminar_id
     WHERE seminar.code = 'BR-1038'`,
    [seminar.id],
  );
}

export function setBookingStatus(
  sql: RunSql,
  booking: { id: string },
  status: string,
) {
  return sql('UPDATE booking SET status = $2 WHERE id = $1', [
    booking.id,
    status,
  ]);
}
