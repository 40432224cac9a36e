/** A calendar date as its author saw it, `YYYY-MM-DD`. It is never converted through UTC. */
export type LocalDate = string;

/** A position on the dial, `MM-DD`. */
export type MonthDay = string;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;
