/** What may be pasted along with a number, in lower case, as the eight languages write it. */
export type UnitSigns = readonly string[];

const words = (list: string): UnitSigns => list.split(' ');

export const UNIT_SIGNS = {
  kg: words('kg kgs kilo kilos kili kila chili quilos kilogram κιλά κιλα κιλό κιλο κγ'),
  L: words(
    'l lt ltr lit ℓ litre litres liter liters litro litri litros litra litara λ λτ λίτρα λιτρα',
  ),
  percent: ['%'],
  days: words('days day giorni días dias ημέρες μέρες jours dana gün'),
  per100Kg: ['/q', '/ql', '/quintal', '/quintale', '/100 kg', '/100kg'],
  perKg: ['/kg'],
  perLitre: ['/l', '/lt'],
} satisfies Record<string, UnitSigns>;

/** Larger units that olives are weighed in, each with the places that it moves the decimal point. */
export const OLIVE_MULTIPLES = [
  {
    places: 2,
    signs: words(
      'q ql qli qle q.li q.le quintal quintals quintale quintali quintales quintaux quintais',
    ),
  },
  {
    places: 3,
    signs: words(
      't tn ton tons tona tone tonne tonnes tonnellata tonnellate tonelada toneladas τόνος τόνοι τονος τονοι',
    ),
  },
];

const CURRENCY_WORDS: Record<string, UnitSigns> = {
  EUR: words('€ euro euros eura ευρώ ευρω avro'),
  TRY: words('₺ tl lira'),
};

export interface Currency {
  /** ISO 4217, such as "EUR". */
  code: string;
  /** As the language prints it, such as "€" or "US$". */
  sign: string;
}

export function currencySigns({ code, sign }: Currency): UnitSigns {
  const bareSymbol = sign.replace(/[a-z\s]/gi, '');
  return [code, sign, bareSymbol, ...(CURRENCY_WORDS[code] ?? [])]
    .filter((word) => word !== '')
    .map((word) => word.toLowerCase());
}

/** Removes the signs from both ends, each with the dot of an abbreviation ("Kg. 500"). */
export function withoutSigns(text: string, signs: UnitSigns): string {
  const longestFirst = [...signs].sort((a, b) => b.length - a.length);
  let rest = text.toLowerCase().replace(/ ?\/ ?/g, '/');

  const leading = longestFirst.find((sign) => rest.startsWith(sign));
  if (leading) {
    // After a symbol, as in "$.50", a dot is a decimal mark unless a space follows it.
    const isWord = leading !== leading.toUpperCase();
    rest = rest.slice(leading.length).replace(isWord ? /^\./ : /^\. /, '');
  }
  // A rate ends in two signs: "18 €/q".
  for (let signsLeft = 2; signsLeft > 0; signsLeft--) {
    const undotted = rest.trim().replace(/\.$/, '');
    const trailing = longestFirst.find((sign) => undotted.endsWith(sign));
    if (trailing) rest = undotted.slice(0, -trailing.length);
  }
  return rest.trim();
}
