const BEYOND_ASCII = /[^ -~]/;
const LATIN_ACCENTS = /(\p{Script=Latin})\p{M}+/gu;

// Unicode does not split these into a letter and an accent. The last is Greek's word-final sigma.
const PLAIN: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', '’': "'", ς: 'σ' };

/** The form in which words are compared. Marks on other scripts stay: there they make a new letter. */
export function fold(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_ACCENTS, '$1')
    .replace(/[øłđı’ς]/g, (letter) => PLAIN[letter] ?? letter)
    .normalize('NFC');
}
