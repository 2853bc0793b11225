import path from 'node:path';

const ROOT = path.resolve(import.meta.dirname, '../..');
const fromRoot = (file) => path.relative(ROOT, file).split(path.sep).join('/');
const isWithin = (file, layer) => `${file.replace(/(\.\w+)+$/, '')}/`.startsWith(`${layer}/`);

function importsOnlyTypes(node) {
  const isType = (part) => (part.importKind ?? part.exportKind) === 'type';
  return isType(node) || (node.specifiers?.length > 0 && node.specifiers.every(isType));
}

/** An ESLint rule whose option maps each folder or root module to the others that it may import. */
export const layers = {
  meta: {
    type: 'problem',
    schema: [{ type: 'object' }],
    messages: {
      crossing: '{{layer}} may import only types from {{target}}. It may use: {{allowed}}.',
    },
  },
  create(context) {
    const [table] = context.options;
    const file = fromRoot(context.filename);
    const own = Object.keys(table).filter((layer) => isWithin(file, layer));
    if (own.length === 0) return {};
    const allowed = own.flatMap((layer) => [layer, ...table[layer]]).concat('locales', 'assets');

    function check(node) {
      const source = node.source?.value;
      if (!/^(@\/|\.)/.test(source) || importsOnlyTypes(node)) return;
      const target = source.startsWith('@/')
        ? source.slice(2)
        : path.posix.join(path.posix.dirname(file), source);
      if (allowed.some((layer) => isWithin(target, layer))) return;
      const data = { layer: own.at(-1), target, allowed: allowed.join(', ') };
      context.report({ node: node.source, messageId: 'crossing', data });
    }

    return {
      ImportDeclaration: check,
      ImportExpression: check,
      ExportAllDeclaration: check,
      ExportNamedDeclaration: check,
    };
  },
};
