/** An earlier op that must go first, where only the server's answer could show that. */
export const WAITS = 'ALTER TABLE outbox ADD COLUMN waits_for INTEGER';
