/** Lets a line break only after a " · ", and not inside a part such as "$900–1,400" or "from Feb 1". */
export function restrictLineBreaks(text: string): string {
  return text
    .split(' · ')
    .map((part) => part.replace(/ /g, '\u00a0').replace(/–/g, '–\u2060'))
    .join('\u00a0· ');
}
