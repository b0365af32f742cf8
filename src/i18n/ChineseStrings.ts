/** The keys of `English`, except singular forms, which Chinese lacks. A missing key is a type error. */
export type ChineseStrings<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : ChineseStrings<English[Key]>;
};
