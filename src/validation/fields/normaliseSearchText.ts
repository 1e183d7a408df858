/** "N-140", "n 140" and "N140" are equal, as are "41,5" and "41.5". */
export const normaliseSearchText = (text: string): string =>
  text
    .normalize("NFD")
    .toLowerCase()
    .replace(/(\d),(\d)/g, "$1.$2")
    .replace(/[\p{M}\s,-]/gu, "");
