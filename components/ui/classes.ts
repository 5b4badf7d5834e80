/** Joins the class names that apply. Later ones do not override earlier ones, so give each property once. */
export function classes(...names: (string | false | null | undefined)[]): string {
  return names.filter(Boolean).join(' ');
}
