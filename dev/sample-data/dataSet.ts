/** `large` is the sample plus ten times the records of a heavy user. */
export type DataSet = "sample" | "large";
