// French is the reference: another language must have exactly its keys.
export type Translation<French> = {
  [Key in keyof French]: French[Key] extends string ? string : Translation<French[Key]>;
};
