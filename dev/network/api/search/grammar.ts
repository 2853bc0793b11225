import { badQuery, phrase, term, type Clause } from './terms';

// An operator with a bracketed or quoted value, a phrase, a bracket, a minus sign, or a word.
const LEXEME = /\w+:(?:\[[^\]]*\]|"[^"]*")|"[^"]*"|[()"]|-(?=\S)|[^\s()"]+/g;

/** Parses X's query language, where a space means AND and binds tighter than OR. */
export function parseQuery(query: string): Clause {
  const lexemes: string[] = query.match(LEXEME) ?? [];
  const take = (lexeme: string) => lexemes[0] === lexeme && lexemes.shift() !== undefined;

  function single(): Clause {
    if (take('-')) {
      const { test } = single();
      return { test: (post, world) => !test(post, world), standalone: false };
    }
    if (take('(')) {
      const group = anyOf();
      if (!take(')')) throw badQuery("missing ')' at the end");
      return group;
    }
    const lexeme = lexemes.shift();
    if (lexeme === undefined || ['"', ')', 'OR'].includes(lexeme)) {
      throw badQuery(`no viable alternative at input '${lexeme ?? '<EOF>'}'`);
    }
    return lexeme.startsWith('"') ? phrase(lexeme.slice(1, -1)) : term(lexeme);
  }

  function allOf(): Clause {
    const parts = [single()];
    while (![undefined, ')', 'OR'].includes(lexemes[0])) parts.push(single());
    return {
      test: (post, world) => parts.every(({ test }) => test(post, world)),
      standalone: parts.some((part) => part.standalone),
    };
  }

  function anyOf(): Clause {
    const parts = [allOf()];
    while (take('OR')) parts.push(allOf());
    return {
      test: (post, world) => parts.some(({ test }) => test(post, world)),
      standalone: parts.every((part) => part.standalone),
    };
  }

  const clause = anyOf();
  if (lexemes.length > 0) throw badQuery("extraneous input ')'");
  if (!clause.standalone) {
    throw badQuery('is:, has:, lang: and negations cannot be used as standalone operators');
  }
  return clause;
}
